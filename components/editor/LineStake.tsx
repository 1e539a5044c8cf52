import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StakeChips } from '@/components/form/StakeChips';
import { Caption } from '@/components/ui/Caption';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { YenField } from '@/components/ui/YenField';
import { parseYen } from '@/domain/parse/amount';
import { useWording } from '@/hooks/useWording';

const USUAL_STAKES = [100, 200, 500];

interface Props {
  stake: string;
  problem: string | null;
  onChange: (stake: string) => void;
}

export function LineStake({ stake, problem, onChange }: Props): ReactElement {
  const { t } = useWording();
  const [wantsToType, setWantsToType] = useState(false);
  const isTyped = wantsToType || !USUAL_STAKES.includes(parseYen(stake) ?? 0);

  const changeBy = (typing: boolean) => (text: string) => {
    setWantsToType(typing);
    onChange(text);
  };

  return (
    <Card style={styles.card}>
      <Row style={styles.row}>
        <Caption>{t('editor.each')}</Caption>
        <View style={styles.chips}>
          <StakeChips
            label={t('editor.usualStakes')}
            amounts={USUAL_STAKES}
            text={isTyped ? '' : stake}
            onChange={changeBy(false)}
          />
        </View>
        <Chip
          role="checkbox"
          label={t('editor.otherStake')}
          selected={isTyped}
          onPress={() => setWantsToType(true)}
        />
      </Row>
      {isTyped && (
        <YenField
          autoFocus={wantsToType}
          label={t('editor.stakeEach')}
          value={stake}
          problem={problem}
          onChangeText={changeBy(true)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 10, paddingHorizontal: 12 },
  row: { gap: 6 },
  chips: { flex: 1 },
});
