import { useState, type ReactElement } from 'react';
import { Dialog } from '@/components/ui/Dialog';
import { monthOf, type IsoDate } from '@/domain/dates';
import { useToday } from '@/hooks/useScreenState';
import { useWording } from '@/hooks/useWording';
import { MonthGrid } from './MonthGrid';
import { MonthStepper } from './MonthStepper';
import { Button } from '@/components/ui/Button';

interface Props {
  selected: IsoDate | null;
  onSelect: (date: IsoDate) => void;
  onClose: () => void;
}

export function DateDialog({ selected, onSelect, onClose }: Props): ReactElement {
  const { t } = useWording();
  const today = useToday();
  const [month, setMonth] = useState(monthOf(selected ?? today));
  return (
    <Dialog title={t('field.date')} onClose={onClose}>
      <MonthStepper month={month} onChange={setMonth} />
      <MonthGrid month={month} selected={selected} today={today} onSelect={onSelect} />
      <Button kind="secondary" label={t('common.today')} onPress={() => onSelect(today)} />
    </Dialog>
  );
}
