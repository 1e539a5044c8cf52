import type { ReactElement } from 'react';
import { Caption } from '@/components/ui/Caption';
import { ProfitText } from '@/components/ui/ProfitText';
import { Row } from '@/components/ui/Row';
import type { Yen } from '@/domain/money';

/** The value under the finger, or a chart's latest. */
export const Readout = ({ when, profitYen }: { when: string; profitYen: Yen }): ReactElement => (
  <Row role="status">
    <Caption>{when}</Caption>
    <ProfitText profitYen={profitYen} />
  </Row>
);
