import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { StoreApi } from 'zustand';
import type { IsoDate } from '@/domain/dates';
import type { Ledger } from '@/domain/ledger';
import { useStores } from './useStores';

/** Follows a store only while the screen is in front, so hidden screens do no work on a save. */
function useWhileFocused<State, K extends keyof State>(store: StoreApi<State>, key: K): State[K] {
  const [value, setValue] = useState(() => store.getState()[key]);
  useFocusEffect(
    useCallback(() => {
      const follow = (): void => setValue(store.getState()[key]);
      follow();
      return store.subscribe(follow);
    }, [store, key]),
  );
  return value;
}

export const useLedger = (): Ledger => useWhileFocused(useStores().ledger, 'ledger');

/** For a form, which closes on saving and so need not be drawn again for its own save. */
export const useLedgerAsOpened = (): Ledger => useState(useStores().ledger.getState().ledger)[0];

export const useIsAir = (): boolean => useWhileFocused(useStores().view, 'isAir');

export const useToday = (): IsoDate => useWhileFocused(useStores().view, 'today');
