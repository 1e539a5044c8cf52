import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ProfitText } from '@/components/ui/ProfitText';
import { outcomeOf, profitOf, type TicketEntry } from '@/domain/ticket';
import { yen } from '@/utils/format';
import { OutcomeTag } from './OutcomeTag';

interface Props {
  entry: TicketEntry | null;
  /** Takes the place of the outcome's tag. */
  tag?: ReactNode;
}

/** A ticket's profit, or its stake while pending, over its tag. */
export function TicketFigure({ entry, tag }: Props): ReactElement {
  const profitYen = entry && profitOf(entry);
  return (
    <View style={styles.figure}>
      {profitYen === null ? (
        <AppText bold>{yen(entry && entry.stakeYen)}</AppText>
      ) : (
        <ProfitText profitYen={profitYen} />
      )}
      {tag || (entry && <OutcomeTag outcome={outcomeOf(entry)} />)}
    </View>
  );
}

const styles = StyleSheet.create({ figure: { alignItems: 'flex-end', gap: 2 } });
