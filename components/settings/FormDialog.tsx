import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useWording } from '@/hooks/useWording';

interface Props {
  title: string;
  onSave: () => void;
  onClose: () => void;
  onShow?: () => void;
  children: ReactNode;
}

export function FormDialog({ onSave, ...dialog }: Props): ReactElement {
  const { t } = useWording();
  const actions = (
    <>
      <Button fill kind="secondary" label={t('common.cancel')} onPress={dialog.onClose} />
      <Button fill label={t('common.save')} onPress={() => onSave()} />
    </>
  );
  return <Dialog {...dialog} actions={actions} />;
}
