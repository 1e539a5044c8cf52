import type { ReactElement } from 'react';
import { SafetyCopies } from '@/components/backup/SafetyCopies';
import { AppText } from '@/components/ui/AppText';
import { BackHeader } from '@/components/ui/BackHeader';
import { Body } from '@/components/ui/Body';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Footer } from '@/components/ui/Footer';
import { MenuRow } from '@/components/ui/MenuRow';
import { Screen } from '@/components/ui/Screen';
import { TaskFooter } from '@/components/ui/TaskFooter';
import { writeCsv } from '@/domain/csv/write';
import { deleteAllTickets } from '@/domain/edits';
import { useConfirm } from '@/hooks/useConfirm';
import { useLedger, useToday } from '@/hooks/useScreenState';
import { useStores } from '@/hooks/useStores';
import { useTask } from '@/hooks/useTask';
import { useToast } from '@/hooks/useToast';
import { useWording } from '@/hooks/useWording';
import { runJob } from '@/store/runJob';
import type { ScreenProps } from '../routes';

export function BackupScreen({ navigation }: ScreenProps<'Backup'>): ReactElement {
  const { t, language } = useWording();
  const { services, backup } = useStores();
  const { tickets, sites } = useLedger();
  const today = useToday();
  const confirm = useConfirm();
  const toast = useToast();
  const task = useTask();
  const isBusy = task.progress !== null;
  const count = { n: tickets.length };

  const exportCsv = (): Promise<void> =>
    task.run(async (watch) => {
      const text = await runJob(writeCsv(tickets, sites, language), watch);
      await services.files.share(`rincho-${today}.csv`, text);
    }, t('backup.exportFailed'));

  async function deleteAll(): Promise<void> {
    const question = {
      title: t('backup.deleteAll'),
      message: t('backup.deleteAllMessage', count),
      confirmLabel: t('common.delete'),
    };
    if (!(await confirm(question))) return;
    await task.run(async (watch) => {
      await backup.getState().commitWithCopy('deleteAll', deleteAllTickets, watch);
      toast(t('backup.deletedAll'));
    }, t('common.saveFailed'));
  }

  return (
    <Screen>
      <BackHeader title={t('backup.title')} />
      <Body>
        <Card title={t('backup.onThisPhone', count)}>
          <AppText tone="secondary">{t('backup.exportHint')}</AppText>
        </Card>
        <Card list>
          <MenuRow
            icon="download-outline"
            label={t('restore.title')}
            detail={t('backup.restoreHint')}
            disabled={isBusy}
            onPress={() => navigation.navigate('Restore')}
          />
        </Card>
        <SafetyCopies disabled={isBusy} />
        <Card list>
          <MenuRow
            icon="trash-outline"
            tone="loss"
            label={t('backup.deleteAll')}
            trailingIcon={null}
            disabled={isBusy || tickets.length === 0}
            onPress={deleteAll}
          />
        </Card>
      </Body>
      <TaskFooter task={task} label={t('backup.working')} />
      {!isBusy && (
        <Footer>
          <Button
            fill
            disabled={tickets.length === 0}
            label={t('backup.export')}
            onPress={exportCsv}
          />
        </Footer>
      )}
    </Screen>
  );
}
