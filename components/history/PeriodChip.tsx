import { useState, type ReactElement } from 'react';
import { Chip } from '@/components/ui/Chip';
import type { Period } from '@/domain/dates';
import { useWording } from '@/hooks/useWording';
import { PeriodDialog } from './PeriodDialog';

interface Props {
  period: Period;
  onChange: (period: Period) => void;
}

export function PeriodChip({ period, onChange }: Props): ReactElement {
  const wording = useWording();
  const [isOpen, setIsOpen] = useState(false);
  const label = wording.period(period);

  function choose(chosen: Period): void {
    setIsOpen(false);
    onChange(chosen);
  }

  return (
    <>
      <Chip
        selected
        label={label}
        aria-label={`${wording.t('common.period')}: ${label}`}
        trailingIcon="caret-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PeriodDialog period={period} onChoose={choose} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
