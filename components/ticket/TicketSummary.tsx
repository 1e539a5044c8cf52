import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Caption } from '@/components/ui/Caption';
import type { Purchase } from '@/domain/ticket';
import { useWording } from '@/hooks/useWording';
import { betLabel, joinPresent, raceLabel } from '@/utils/labels';
import { Picks } from './Picks';

const LINES_SHOWN = 2;

interface Props {
  ticket: Omit<Purchase, 'stakeYen'>;
  withDate?: boolean;
  children?: ReactNode;
}

/** The race, the bet and its picks. */
export function TicketSummary({ ticket, withDate, children }: Props): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const { date, lines, betType, memo } = ticket;
  return (
    <View style={styles.summary}>
      <View style={styles.titles}>
        <AppText bold>
          {joinPresent([
            withDate && date && wording.date(date, 'shortDay'),
            raceLabel(ticket, wording),
          ])}
        </AppText>
        <Caption>{betLabel(ticket, wording)}</Caption>
      </View>
      {lines.slice(0, LINES_SHOWN).map(({ picks }, i) => (
        <Picks key={i} picks={picks} betType={betType} />
      ))}
      {lines.length > LINES_SHOWN && (
        <Caption>{t('ticket.moreLines', { n: lines.length - LINES_SHOWN })}</Caption>
      )}
      {(memo !== '' || lines.length === 0) && (
        <Caption numberOfLines={1}>{memo || t('ticket.noLines')}</Caption>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, gap: 4 },
  titles: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 5 },
});
