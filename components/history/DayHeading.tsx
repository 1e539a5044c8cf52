import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ProfitText } from '@/components/ui/ProfitText';
import { Row } from '@/components/ui/Row';
import type { IsoDate } from '@/domain/dates';
import type { Yen } from '@/domain/money';
import { useWording } from '@/hooks/useWording';

interface Props {
  date: IsoDate;
  withYear: boolean;
  profitYen: Yen | null;
}

export function DayHeading({ date, withYear, profitYen }: Props): ReactElement {
  const wording = useWording();
  return (
    <Row spread wrap accessible role="heading" aria-level={2} style={styles.heading}>
      <AppText bold>{wording.date(date, withYear ? 'dayOfYear' : 'day')}</AppText>
      <ProfitText profitYen={profitYen} />
    </Row>
  );
}

const styles = StyleSheet.create({ heading: { paddingVertical: 12, rowGap: 0 } });
