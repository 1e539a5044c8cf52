import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OutcomeTag } from '@/components/ticket/OutcomeTag';
import { Picks } from '@/components/ticket/Picks';
import { TicketFigure } from '@/components/ticket/TicketFigure';
import { AppText } from '@/components/ui/AppText';
import { Caption } from '@/components/ui/Caption';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { ErrorText } from '@/components/ui/ErrorText';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { TextLink } from '@/components/ui/TextLink';
import { YenField } from '@/components/ui/YenField';
import { COLORS } from '@/constants/theme';
import { oddsKey, SHORTCUTS, type Method, type ResultDraft } from '@/domain/entry/resultDraft';
import type { Ruling } from '@/domain/entry/ruling';
import { sumOf } from '@/domain/lists';
import { withVerdict } from '@/domain/settle';
import { useWording } from '@/hooks/useWording';
import { yen } from '@/utils/format';
import { betLabel, joinPresent } from '@/utils/labels';

interface Props {
  ruling: Ruling;
  draft: ResultDraft;
  showsProblems: boolean;
  onChange: (changes: Partial<ResultDraft>) => void;
}

export function RulingRow({ ruling, draft, showsProblems, onChange }: Props): ReactElement {
  const wording = useWording();
  const { t, words } = wording;
  const { ticket, method, judged, settled, problems } = ruling;
  const { betType, lines } = ticket;
  const [wantsShortcuts, setWantsShortcuts] = useState(lines.length === 0);
  const hits = withVerdict(judged, 'hit');
  const refunds = withVerdict(judged, 'refund');
  const problemAt = (key: string): string | null => (showsProblems ? problems[key] : null);
  const changeMethod = (changes: Partial<Method>): void =>
    onChange({ methods: { ...draft.methods, [ticket.id]: { ...method, ...changes } } });
  const description = joinPresent(
    [betLabel({ ...ticket, betType: null }, wording), yen(ticket.stakeYen)],
    t('common.separator'),
  );
  const title = betType ? words.betType[betType] : t('ticket.unnamed');

  return (
    <View role="group" aria-label={`${title} ${description}`} style={styles.ruling}>
      <Row>
        <View style={styles.summary}>
          <Row wrap style={styles.titles}>
            <AppText bold>{title}</AppText>
            <Caption>{description}</Caption>
            {ticket.isAir && <Tag label={t('ticket.air')} tone="secondary" />}
          </Row>
          {(hits.length > 0 ? hits.map(({ id }) => id) : lines.map(({ picks }) => picks)).map(
            (picks, i) => (
              <Picks key={i} picks={picks} betType={betType} />
            ),
          )}
        </View>
        <TicketFigure
          entry={settled}
          tag={!settled && <OutcomeTag outcome={hits.length > 0 ? 'hit' : 'pending'} />}
        />
      </Row>
      {refunds.length > 0 && (
        <Caption>
          {t('result.refunds', {
            n: refunds.length,
            amount: yen(sumOf(refunds, ({ stakeYen }) => stakeYen)),
          })}
        </Caption>
      )}
      <ErrorText message={problems.fieldSize && wording.problem(problems.fieldSize)} />
      {ruling.asks.map((id) => {
        const key = oddsKey(ticket, id);
        return (
          <YenField
            key={id}
            label={t('result.odds', { combination: id })}
            value={draft.odds[key] ?? ''}
            problem={problemAt(key)}
            onChangeText={(text) => onChange({ odds: { ...draft.odds, [key]: text } })}
          />
        );
      })}
      {!draft.isVoid &&
        (wantsShortcuts || method.kind !== 'judged' ? (
          <ChipGroup<Method['kind']>
            layout="fill"
            label={t('result.shortcuts')}
            options={SHORTCUTS.map((value) => ({ value, label: t(`result.shortcut.${value}`) }))}
            value={method.kind}
            onChange={(kind) => changeMethod({ kind: kind === method.kind ? 'judged' : kind })}
          />
        ) : (
          <TextLink
            label={t(judged.length > 0 ? 'result.overwrite' : 'result.shortcuts')}
            onPress={() => setWantsShortcuts(true)}
          />
        ))}
      {!draft.isVoid && method.kind === 'total' && (
        <YenField
          autoFocus={method.total === ''}
          label={t('result.total')}
          value={method.total}
          problem={problemAt('total')}
          onChangeText={(total) => changeMethod({ total })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ruling: { paddingVertical: 10, gap: 8, borderTopWidth: 1, borderTopColor: COLORS.glass },
  summary: { flex: 1, gap: 4 },
  titles: { columnGap: 5, rowGap: 0 },
});
