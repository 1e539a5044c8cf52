import { useState, type ReactElement } from 'react';
import { FinishCard } from '@/components/result/FinishCard';
import { RulingRow } from '@/components/result/RulingRow';
import { BackHeader } from '@/components/ui/BackHeader';
import { Body } from '@/components/ui/Body';
import { Button } from '@/components/ui/Button';
import { Caption } from '@/components/ui/Caption';
import { Card } from '@/components/ui/Card';
import { Footer } from '@/components/ui/Footer';
import { ProfitText } from '@/components/ui/ProfitText';
import { Screen } from '@/components/ui/Screen';
import { reviseTickets } from '@/domain/edits';
import { startResultDraft, ticketsSettledWith, type ResultDraft } from '@/domain/entry/resultDraft';
import { hasProblems, ruleOnRace } from '@/domain/entry/ruling';
import { needsFieldSizeToJudge } from '@/domain/settle';
import { settledProfitOf } from '@/domain/ticket';
import { useCommitOnce } from '@/hooks/useCommitOnce';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useStores } from '@/hooks/useStores';
import { useWording } from '@/hooks/useWording';
import { betLabel, raceLabel } from '@/utils/labels';
import type { ScreenProps } from '../routes';

export function ResultScreen({ navigation, route }: ScreenProps<'Result'>): ReactElement {
  const { ticket, savedAs } = route.params;
  const wording = useWording();
  const { t } = wording;
  const { ledger, replies } = useStores();
  const [{ tickets, firstDraft, openedAt }] = useState(() => {
    const ofRace = ticketsSettledWith(ticket, ledger.getState().ledger.tickets);
    return { tickets: ofRace, firstDraft: startResultDraft(ofRace), openedAt: Date.now() };
  });
  const [draft, setDraft] = useState(firstDraft);
  const [wasRefused, setWasRefused] = useState(false);
  const guard = useLeaveGuard(draft !== firstDraft);
  const commitOnce = useCommitOnce();

  const change = (changes: Partial<ResultDraft>): void => setDraft({ ...draft, ...changes });
  const rulings = ruleOnRace(tickets, draft, openedAt);
  const settled = rulings.flatMap((ruling) => ruling.settled ?? []);
  const inView = settled.filter(({ isAir }) => isAir === ticket.isAir);
  const hasLines = tickets.some(({ lines }) => lines.length > 0);
  const isUndecided = savedAs ? !rulings[0].settled : settled.length === 0;
  const undecidedHint = t(ticket.lines.length > 0 ? 'result.needsFinish' : 'result.needsShortcut');
  const faulty = rulings.find(hasProblems);
  const obstacle = faulty
    ? t('result.needsFixing', { bet: betLabel(faulty.ticket, wording) || t('ticket.unnamed') })
    : isUndecided
      ? undecidedHint
      : null;

  async function confirm(): Promise<void> {
    if (obstacle) return setWasRefused(true);
    const revisions = settled.map((entry) => ({
      of: entry.id === savedAs?.id ? savedAs : entry,
      entry,
    }));
    if (!(await commitOnce(reviseTickets(revisions), t('result.saved', { n: settled.length }))))
      return;
    guard.release();
    if (savedAs) replies.send('revisionSaved', true);
    navigation.pop(savedAs ? 2 : 1);
  }

  const profitYen = faulty || inView.length === 0 ? null : settledProfitOf(inView);
  return (
    <Screen>
      <BackHeader
        title={
          ticket.venueId || ticket.raceNo
            ? t('result.title', { race: raceLabel(ticket, wording) })
            : t('result.enter')
        }
      />
      <Body>
        {hasLines && (
          <FinishCard
            draft={draft}
            asksFieldSize={tickets.some(needsFieldSizeToJudge)}
            onChange={change}
          />
        )}
        <Card
          list
          title={t('result.tickets', { n: tickets.length })}
          aside={<Caption>{wording.date(ticket.date, 'day')}</Caption>}
        >
          {rulings.map((ruling) => (
            <RulingRow
              key={ruling.ticket.id}
              ruling={ruling}
              draft={draft}
              showsProblems={wasRefused}
              onChange={change}
            />
          ))}
        </Card>
      </Body>
      <Footer
        error={wasRefused ? obstacle : null}
        summary={{
          label: t(ticket.isAir ? 'result.airProfit' : 'result.profit'),
          figure: <ProfitText size="title" profitYen={profitYen} />,
        }}
      >
        <Button fill label={t('result.confirm')} onPress={confirm} />
      </Footer>
    </Screen>
  );
}
