import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { COLORS } from '@/constants/theme';
import { shiftDate, type IsoDate } from '@/domain/dates';
import { useWording } from '@/hooks/useWording';

/** Until this hour, people are logging the midnight races of the day before. */
const MORNING_HOUR = 5;

interface Props {
  date: IsoDate;
  today: IsoDate;
  onChange: (date: IsoDate) => void;
}

export function YesterdayChip({ date, today, onChange }: Props): ReactElement {
  const { t } = useWording();
  const [isSmallHours] = useState(() => new Date().getHours() < MORNING_HOUR);
  const yesterday = shiftDate(today, -1);
  return (
    <Chip
      role="checkbox"
      label={t('common.yesterday')}
      icon={isSmallHours ? 'moon' : undefined}
      selected={date === yesterday}
      style={isSmallHours && styles.prominent}
      onPress={() => onChange(date === yesterday ? today : yesterday)}
    />
  );
}

const styles = StyleSheet.create({ prominent: { backgroundColor: COLORS.action } });
