import type { ReactElement } from 'react';
import { FieldSizeChips } from '@/components/ticket/FieldSizeChips';
import { AppText } from '@/components/ui/AppText';
import { Dialog } from '@/components/ui/Dialog';
import type { FieldSize } from '@/domain/race';
import { useWording } from '@/hooks/useWording';

interface Props {
  onChoose: (fieldSize: FieldSize) => void;
  onClose: () => void;
}

export function FieldSizeDialog({ onChoose, onClose }: Props): ReactElement {
  const { t } = useWording();
  return (
    <Dialog title={t('dimension.fieldSize')} onClose={onClose}>
      <AppText>{t('problem.needsFieldSize')}</AppText>
      <FieldSizeChips value={null} onChange={onChoose} />
    </Dialog>
  );
}
