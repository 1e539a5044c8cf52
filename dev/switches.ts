import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

/** The first position of each is its default. */
export const SWITCHES = {
  getEntitlement: ['answers', 'hangs', 'throws'],
  purchase: ['succeeds', 'cancelled', 'refused'],
  reader: ['real', 'fixed rows'],
  photos: ['picker', 'sample screenshot', 'denied'],
  writes: ['work', 'fail'],
} as const;

export type SwitchName = keyof typeof SWITCHES;

export type Switches = { [Name in SwitchName]: (typeof SWITCHES)[Name][number] } & {
  /** Set while a ledger too large for the browser's AsyncStorage is loaded. */
  usesLargeStorage: boolean;
};

const DEFAULTS = {
  ...Object.fromEntries(Object.entries(SWITCHES).map(([name, [first]]) => [name, first])),
  usesLargeStorage: false,
} as Switches;

export const switches = createStore<Switches>()(
  persist(() => DEFAULTS, {
    name: 'rincho-dev:switches',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
