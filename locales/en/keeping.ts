import type { keeping as japanese } from '../ja/keeping';

export const keeping: typeof japanese = {
  backup: {
    title: 'Backup and restore',
    onThisPhone: '{{n, grouped}} ticket{{n, s}} on this phone',
    exportHint:
      'Your records exist only on this phone. Export a CSV now and then, in case you change or lose it. It opens in Excel, and leaves out settings such as the budget.',
    export: 'Export CSV',
    exportFailed: 'The export failed. Check the phone’s free space.',
    restoreHint: 'or your own spreadsheet',
    working: 'Working',
    copies: 'Safety copies',
    copiesHint:
      'Kept on this phone once a day, and before a replace or delete-all. Tap one to restore it.',
    noCopies: 'None yet. One is made shortly after you record tickets.',
    copyOf: 'Safety copy of {{when}}',
    reason: {
      daily: 'daily',
      replace: 'before a replace',
      deleteAll: 'before deleting all',
    },
    erase: 'Erase the copy of {{when}}',
    eraseMessage: 'An erased copy cannot be brought back. Your current tickets stay as they are.',
    eraseFailed: 'The copy could not be erased.',
    deleteAll: 'Delete all tickets',
    deleteAllMessage:
      'This deletes {{n, grouped}} ticket{{n, s}}, real and air. A safety copy is kept first.',
    deletedAll: 'All tickets deleted',
  },
  restore: {
    title: 'Restore from CSV',
    introTitle: 'Rincho’s CSV, or your own sheet',
    introHint:
      'It needs only date, stake and payout columns. From Excel, save it as CSV. Nothing changes until you have seen the preview.',
    choose: 'Choose a file',
    reading: 'Checking the file',
    saving: 'Saving',
    readFailed: 'The file could not be opened. Choose it again.',
    refused:
      'This file cannot be restored, and nothing was changed. Correct the following and choose it again.',
    row: 'Row {{row}}',
    value: '“{{value}}”',
    realTotals: 'Real profit',
    airTotals: 'Air profit',
    picksInMemo:
      'The picks of {{n, grouped}} ticket{{n, s}} cannot be read or do not fit the stake, and go into the memo.',
    blanks: 'Blank payouts',
    blanksQuestion:
      'The payout is blank in {{n, grouped}} row{{n, s}}. Does that mean lost or pending?',
    answerFirst: 'Choose lost or pending first',
    how: 'How to restore',
    mode: {
      merge: 'Merge',
      replace: 'Replace',
    },
    action: {
      merge: 'Merge into my tickets',
      replace: 'Replace my tickets',
    },
    mergeEffect:
      'Your tickets stay. {{addedCount, grouped}} added, {{updatedCount, grouped}} updated, {{unchangedCount, grouped}} already here.',
    replaceTitle: 'Replace your tickets?',
    replaceEffect:
      'This removes the {{n, grouped}} ticket{{n, s}} on this phone and leaves only the file’s. A safety copy is kept first.',
    done: 'Restored',
  },
  crash: {
    title: 'This screen could not be shown',
    hint: 'Everything that you saved is still there.',
    restart: 'Back to Home',
  },
  recovery: {
    title: 'Your records cannot be read',
    damaged: 'Nothing that is stored has been touched. First try again, or restart the phone.',
    unknownFormat:
      'They were saved by a newer version of Rincho, and have not been touched. Update the app to open them.',
    retry: 'Try again',
    stillUnreadable: 'They still cannot be read.',
    ways: 'If that does not help',
    fromCopy: 'Restore the safety copy',
    carryOn: 'Carry on with {{n, grouped}} readable ticket{{n, s}}',
    giveUpTitle: 'Give up what cannot be read?',
    giveUpMessage:
      'You keep the {{n, grouped}} ticket{{n, s}} that could be read. The rest is erased once you go on and save.',
    giveUp: 'Go on',
  },
};
