import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Caption } from '@/components/ui/Caption';
import { Row } from '@/components/ui/Row';
import type { BetType } from '@/domain/betTypes';
import type { Line } from '@/domain/lines';
import { useWording } from '@/hooks/useWording';
import { yen } from '@/utils/format';
import { boxMark, joinPresent } from '@/utils/labels';
import { Picks } from './Picks';

export function LineSummary({
  line,
  betType,
}: {
  line: Line;
  betType: BetType | null;
}): ReactElement {
  const { t } = useWording();
  return (
    <Row wrap style={styles.line}>
      <Picks picks={line.picks} betType={betType} />
      <Caption>
        {joinPresent([boxMark(line), t('ticket.each', { amount: yen(line.stakeYen) })])}
      </Caption>
    </Row>
  );
}

const styles = StyleSheet.create({ line: { flexShrink: 1, rowGap: 2 } });
