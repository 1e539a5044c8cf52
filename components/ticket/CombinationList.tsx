import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { MenuRow } from '@/components/ui/MenuRow';
import { BET_RULES, type BetType } from '@/domain/betTypes';
import type { Combination } from '@/domain/lines';
import { groupBy } from '@/domain/lists';
import { useWording } from '@/hooks/useWording';
import { yen } from '@/utils/format';

const SHOWN_AT_FIRST = 60;
// Word joiners keep a line from breaking at the hyphen.
const ORDERED_JOINT = '\u2060-\u2060';
const UNORDERED_JOINT = '=';

interface Props {
  combinations: readonly Combination[];
  betType: BetType;
}

/** Plain text under each stake, so that 504 combinations draw as fast as one. */
export function CombinationList({ combinations, betType }: Props): ReactElement {
  const { t } = useWording();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? combinations : combinations.slice(0, SHOWN_AT_FIRST);
  const joint = BET_RULES[betType].ordered ? ORDERED_JOINT : UNORDERED_JOINT;
  return (
    <>
      {[...groupBy(shown, ({ stakeYen }) => stakeYen)].map(([stakeYen, alike]) => (
        <AppText key={stakeYen} style={styles.list}>
          <AppText size="caption" tone="secondary">
            {t('ticket.each', { amount: yen(stakeYen) })}
            {'\n'}
          </AppText>
          {alike.map(({ numbers }) => numbers.join(joint)).join('\u3000')}
        </AppText>
      ))}
      {shown.length < combinations.length && (
        <MenuRow
          label={t('ticket.showAll', { n: combinations.length })}
          trailingIcon="chevron-down"
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ list: { lineHeight: 24 } });
