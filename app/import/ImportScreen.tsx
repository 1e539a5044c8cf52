import type { ReactElement } from 'react';
import { ImportNotices } from '@/components/import/ImportNotices';
import { ImportReview } from '@/components/import/ImportReview';
import { BackHeader } from '@/components/ui/BackHeader';
import { Body } from '@/components/ui/Body';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footer } from '@/components/ui/Footer';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { TaskFooter } from '@/components/ui/TaskFooter';
import { useImageImport } from '@/hooks/useImageImport';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useStores } from '@/hooks/useStores';
import { useWording } from '@/hooks/useWording';
import type { ScreenProps } from '../routes';

export function ImportScreen({ navigation }: ScreenProps<'Import'>): ReactElement {
  const { t } = useWording();
  const { photos } = useStores().services;
  const { imagesLeft, task, batch, pickerTrouble, pickAndRead } = useImageImport();
  // Images that were read have been counted, so their rows are worth a question.
  const guard = useLeaveGuard(!!task.progress || !!batch?.rows.length);
  const notices = <ImportNotices imagesLeft={imagesLeft} batch={batch} />;

  if (batch && batch.rows.length > 0) {
    return (
      <Screen>
        <BackHeader title={t('import.reviewTitle')} />
        <ImportReview readRows={batch.rows} onSaved={guard.leave}>
          {notices}
        </ImportReview>
      </Screen>
    );
  }

  return (
    <Screen>
      <BackHeader title={t('import.title')} />
      <Body>
        {notices}
        {pickerTrouble === 'failed' && (
          <Card>
            <Notice icon="alert-circle-outline" tone="warning" text={t('import.pickFailed')} />
          </Card>
        )}
        {pickerTrouble === 'denied' ? (
          <EmptyState
            icon="lock-closed-outline"
            title={t('import.deniedTitle')}
            hint={t('import.deniedHint')}
          >
            <Button
              kind="secondary"
              label={t('import.openSettings')}
              onPress={() => photos.openSystemSettings()}
            />
            <Button
              kind="secondary"
              label={t('import.enterByHand')}
              onPress={() => navigation.replace('QuickAdd')}
            />
          </EmptyState>
        ) : (
          <EmptyState
            icon="scan-outline"
            title={t('import.introTitle')}
            hint={t('import.introHint')}
          />
        )}
      </Body>
      <TaskFooter task={task} label={t('import.reading')} />
      {task.progress === null && (
        <Footer>
          <Button fill label={t('import.choose')} onPress={pickAndRead} />
        </Footer>
      )}
    </Screen>
  );
}
