import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useStores } from '@/hooks/useStores';
import { useWording } from '@/hooks/useWording';
import { AppText } from './AppText';
import { Button } from './Button';
import { Dialog } from './Dialog';

/** Draws whatever `useConfirm` asks. */
export function QuestionDialog(): ReactElement | null {
  const asked = useStore(useStores().question, (state) => state.asked);
  const { t } = useWording();
  if (!asked) return null;
  const { question, answer } = asked;
  return (
    <Dialog
      title={question.title}
      onClose={() => answer(false)}
      actions={
        <>
          <Button
            fill
            kind="secondary"
            label={question.cancelLabel ?? t('common.cancel')}
            onPress={() => answer(false)}
          />
          <Button
            fill
            kind="destructive"
            label={question.confirmLabel}
            onPress={() => answer(true)}
          />
        </>
      }
    >
      <AppText>{question.message}</AppText>
    </Dialog>
  );
}
