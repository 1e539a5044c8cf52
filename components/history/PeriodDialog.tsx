import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Dialog } from '@/components/ui/Dialog';
import { Divider } from '@/components/ui/Divider';
import { Stepper } from '@/components/ui/Stepper';
import { ALL_TIME, monthOf, monthsOf, yearOf, type Period } from '@/domain/dates';
import { useToday } from '@/hooks/useScreenState';
import { useWording } from '@/hooks/useWording';

interface Props {
  period: Period;
  onChoose: (period: Period) => void;
  onClose: () => void;
}

/** Picks any month, any year, or all time. */
export function PeriodDialog({ period, onChoose, onClose }: Props): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const today = useToday();
  const [year, setYear] = useState(yearOf(period || today));
  const usual = [
    { value: monthOf(today), label: t('common.thisMonth') },
    { value: yearOf(today), label: t('common.thisYear') },
    { value: ALL_TIME, label: t('common.allTime') },
  ];
  const months = monthsOf(year).map((month) => ({
    value: month,
    label: wording.date(month, 'shortMonth'),
  }));
  return (
    <Dialog title={t('common.period')} onClose={onClose}>
      <ChipGroup
        layout="fill"
        label={t('common.period')}
        options={usual}
        value={period}
        onChange={onChoose}
      />
      <Divider />
      <Stepper onStep={(step) => setYear(String(Number(year) + step))}>
        <Chip
          role="radio"
          label={t('common.wholeYear', { year })}
          selected={period === year}
          onPress={() => onChoose(year)}
        />
      </Stepper>
      <ChipGroup
        layout="fill"
        label={wording.period(year)}
        options={months}
        value={period}
        chipStyle={styles.month}
        onChange={onChoose}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({ month: { flexBasis: '22%' } });
