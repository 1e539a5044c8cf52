import { useStore } from 'zustand';
import { useStores } from './useStores';

export const useIsPaid = (): boolean =>
  useStore(useStores().plan, ({ standing }) => standing === 'paid');
