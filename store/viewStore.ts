import { createStore, type StoreApi } from 'zustand/vanilla';
import { localDate, type IsoDate } from '@/domain/dates';

/** What the screens share and the disk does not keep. */
export interface ViewState {
  isAir: boolean;
  today: IsoDate;
  /** A date picked by hand, which new entries start from until the app is left. */
  heldDate: IsoDate | null;
}

export const createViewStore = (): StoreApi<ViewState> =>
  createStore<ViewState>(() => ({ isAir: false, today: localDate(Date.now()), heldDate: null }));
