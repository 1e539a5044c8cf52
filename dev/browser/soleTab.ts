/** Resolves once no other tab has the app open, since two would overwrite each other's ledger. */
export const becomeSoleTab = (): Promise<void> =>
  new Promise((resolve) => {
    navigator.locks.request('rincho', () => {
      resolve();
      return new Promise(() => undefined);
    });
  });
