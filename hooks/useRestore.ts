import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { csvError, type Refusal } from '@/domain/csv/errors';
import { MAX_CSV_BYTES } from '@/domain/csv/limits';
import { readCsv } from '@/domain/csv/read';
import type { RestoreMode } from '@/domain/csv/restore';
import type { Sheet } from '@/domain/csv/sheet';
import { restoreSheet } from '@/domain/edits';
import type { SafetyCopy } from '@/domain/safetyCopies';
import type { PickedFile } from '@/services/files';
import { runJob } from '@/store/runJob';
import { useConfirm } from './useConfirm';
import { useStores } from './useStores';
import { useTask, type Task } from './useTask';
import { useToast } from './useToast';
import { useWording } from './useWording';

type ReadFile = { name: string } & ({ sheet: Sheet } | Refusal);

interface Restore {
  task: Task;
  file: ReadFile | null;
  chooseFile(): Promise<void>;
  restore(sheet: Sheet, mode: RestoreMode): Promise<void>;
}

/** Reads a chosen file, or at once the given safety copy, and brings it into the ledger. */
export function useRestore(copy: SafetyCopy | undefined): Restore {
  const navigation = useNavigation();
  const { services, ledger, backup, newId } = useStores();
  const { t, date } = useWording();
  const confirm = useConfirm();
  const toast = useToast();
  const task = useTask();
  const [file, setFile] = useState<ReadFile | null>(null);

  const read = (open: () => Promise<PickedFile | null>): Promise<void> =>
    task.run(async (watch) => {
      const picked = await open();
      if (!picked) return;
      setFile(null);
      const content = picked.bytes
        ? await runJob(readCsv(picked.bytes, { now: Date.now(), newId }), watch)
        : { errors: [csvError('fileTooLarge')] };
      setFile({ name: picked.name, ...content });
    }, t('restore.readFailed'));

  const readCopy = useEffectEvent((chosen: SafetyCopy) =>
    read(async () => ({
      name: t('backup.copyOf', { when: date(chosen.savedAt, 'moment') }),
      bytes: await backup.getState().read(chosen),
    })),
  );
  useEffect(() => {
    if (copy) readCopy(copy);
  }, [copy]);

  async function restore(sheet: Sheet, mode: RestoreMode): Promise<void> {
    const atStake = mode === 'replace' ? ledger.getState().ledger.tickets.length : 0;
    const question = {
      title: t('restore.replaceTitle'),
      message: t('restore.replaceEffect', { n: atStake }),
      confirmLabel: t('restore.mode.replace'),
    };
    if (atStake > 0 && !(await confirm(question))) return;

    const edit = restoreSheet(sheet, mode);
    await task.run(async (watch) => {
      await ledger.getState().acceptDamage();
      if (mode === 'replace') await backup.getState().commitWithCopy('replace', edit, watch);
      else await ledger.getState().commit(edit, watch);
      toast(t('restore.done'));
      navigation.dispatch(StackActions.popToTop());
    }, t('common.saveFailed'));
  }

  return { task, file, chooseFile: () => read(() => services.files.pick(MAX_CSV_BYTES)), restore };
}
