import type { ReactElement } from 'react';
import { CsvErrors } from '@/components/backup/CsvErrors';
import { RestorePreview } from '@/components/backup/RestorePreview';
import { BackHeader } from '@/components/ui/BackHeader';
import { Body } from '@/components/ui/Body';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footer } from '@/components/ui/Footer';
import { Screen } from '@/components/ui/Screen';
import { TaskFooter } from '@/components/ui/TaskFooter';
import { useRestore } from '@/hooks/useRestore';
import { useWording } from '@/hooks/useWording';
import type { ScreenProps } from '../routes';

export function RestoreScreen({ route }: ScreenProps<'Restore'>): ReactElement {
  const { t } = useWording();
  const { task, file, chooseFile, restore } = useRestore(route.params?.copy);
  const isBusy = task.progress !== null;
  const isAccepted = file !== null && 'sheet' in file;
  return (
    <Screen>
      <BackHeader title={t(route.params ? 'recovery.fromCopy' : 'restore.title')} />
      {isAccepted ? (
        <RestorePreview {...file} isBusy={isBusy} onRestore={restore} />
      ) : (
        <>
          <Body>
            {file ? (
              <CsvErrors {...file} />
            ) : (
              <EmptyState
                icon="document-text-outline"
                title={t('restore.introTitle')}
                hint={t('restore.introHint')}
              />
            )}
          </Body>
          {!isBusy && (
            <Footer>
              <Button fill label={t('restore.choose')} onPress={chooseFile} />
            </Footer>
          )}
        </>
      )}
      <TaskFooter task={task} label={t(isAccepted ? 'restore.saving' : 'restore.reading')} />
    </Screen>
  );
}
