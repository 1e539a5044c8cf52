import { Fragment, type ReactElement } from 'react';
import { BikeBadge } from '@/components/ticket/BikeBadge';
import { CombinationList } from '@/components/ticket/CombinationList';
import { OutcomeTag } from '@/components/ticket/OutcomeTag';
import { Picks } from '@/components/ticket/Picks';
import { Caption } from '@/components/ui/Caption';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { ProfitText } from '@/components/ui/ProfitText';
import { Row } from '@/components/ui/Row';
import { podiumOf } from '@/domain/entry/podium';
import { judgeTicket, withVerdict } from '@/domain/settle';
import { profitOf, type Ticket } from '@/domain/ticket';
import { useWording } from '@/hooks/useWording';
import { yen } from '@/utils/format';
import { PlaceSlots } from './PlaceSlots';

const VERDICTS = [
  { verdict: 'hit', outcome: 'hit' },
  { verdict: 'refund', outcome: 'refunded' },
  { verdict: 'miss', outcome: 'miss' },
] as const;

/** A settled ticket's result, and what it made of each combination. */
export function VerdictCard({ ticket }: { ticket: Ticket }): ReactElement | null {
  const { t } = useWording();
  const { result, betType } = ticket;
  if (!result || !betType) return null;
  const judged = judgeTicket(ticket, result);
  const groups = VERDICTS.map((group) => ({
    ...group,
    combinations: withVerdict(judged, group.verdict),
  }));
  return (
    <Card title={t('result.verdicts')} aside={<ProfitText profitYen={profitOf(ticket)} />}>
      <PlaceSlots podium={podiumOf(result.places)} />
      {result.scratched.length > 0 && (
        <Row wrap>
          <Caption>{t('result.scratched')}</Caption>
          {result.scratched.map((bike) => (
            <BikeBadge key={bike} mark={bike} />
          ))}
        </Row>
      )}
      {groups
        .filter(({ combinations }) => combinations.length > 0)
        .map(({ verdict, outcome, combinations }) => (
          <Fragment key={verdict}>
            <Divider />
            <Row>
              <OutcomeTag outcome={outcome} />
              <Caption>{t('unit.combinations', { n: combinations.length })}</Caption>
            </Row>
            {verdict === 'hit' ? (
              combinations.map(({ id, stakeYen }) => (
                <Row key={id} spread wrap>
                  <Picks picks={id} betType={betType} />
                  <Caption>
                    {t('result.stakeAndOdds', {
                      stake: yen(stakeYen),
                      odds: yen(result.odds[id] ?? null),
                    })}
                  </Caption>
                </Row>
              ))
            ) : (
              <CombinationList combinations={combinations} betType={betType} />
            )}
          </Fragment>
        ))}
    </Card>
  );
}
