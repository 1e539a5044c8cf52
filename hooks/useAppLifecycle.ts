import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { localDate } from '@/domain/dates';
import type { Stores } from '@/store';
import type { Pace } from '@/store/runJob';

/** Long enough for the bettor to have finished the entry that they came for. */
const QUIET_BEFORE_COPY_MS = 10_000;

function keepCurrent({ ledger, view, plan, backup }: Stores): () => void {
  let midnightTimer: ReturnType<typeof setTimeout>;
  let copyTimer: ReturnType<typeof setTimeout>;

  // A daily copy that fails is still due, so the next occasion tries again.
  const saveCopy = (pace: Pace): Promise<void> =>
    backup
      .getState()
      .saveDailyCopy(pace)
      .catch(() => undefined);

  function saveCopyWhenQuiet(): void {
    clearTimeout(copyTimer);
    copyTimer = setTimeout(() => saveCopy('gentle'), QUIET_BEFORE_COPY_MS);
  }

  function catchUp(): void {
    view.setState({ today: localDate(Date.now()) });
    plan.getState().check();
    saveCopyWhenQuiet();
    clearTimeout(midnightTimer);
    midnightTimer = setTimeout(catchUp, startOfTomorrow().getTime() - Date.now());
  }

  catchUp();
  const stopFollowing = ledger.subscribe(saveCopyWhenQuiet);
  const listener = AppState.addEventListener('change', (state) => {
    if (state === 'active') catchUp();
    if (state === 'background') {
      view.setState({ heldDate: null });
      saveCopy('unbroken');
    }
  });
  return () => {
    stopFollowing();
    listener.remove();
    clearTimeout(midnightTimer);
    clearTimeout(copyTimer);
  };
}

/** Opens the ledger, and once it is open keeps the day, the plan and the daily copy current. */
export function useAppLifecycle(stores: Stores): void {
  useEffect(() => {
    Promise.allSettled([stores.ledger.getState().open(), stores.backup.getState().refresh()]);
  }, [stores]);

  const isReady = useStore(stores.ledger, ({ status }) => status === 'ready');
  useEffect(() => (isReady ? keepCurrent(stores) : undefined), [stores, isReady]);
}
