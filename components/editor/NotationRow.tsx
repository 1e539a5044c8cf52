import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { FieldButton } from '@/components/ui/FieldButton';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { TextField } from '@/components/ui/TextField';
import { COLORS } from '@/constants/theme';
import { useWording } from '@/hooks/useWording';

const LONGEST_NOTATION = 100;

interface Props {
  notation: string;
  onType: (notation: string) => void;
  /** Left out until the line is sound. */
  onAddLine?: () => void;
}

export function NotationRow({ notation, onType, onAddLine }: Props): ReactElement {
  const { t } = useWording();
  return (
    <Row>
      <View style={styles.notation}>
        <TextField
          label={t('editor.notation')}
          labelPlace="hidden"
          placeholder={t('editor.notationHint')}
          autoCapitalize="characters"
          autoCorrect={false}
          keyboardType="numbers-and-punctuation"
          maxLength={LONGEST_NOTATION}
          style={styles.onGradient}
          value={notation}
          onChangeText={onType}
        />
      </View>
      <FieldButton disabled={!onAddLine} style={styles.onGradient} onPress={onAddLine}>
        <Icon name="add" size={18} />
        <AppText>{t('editor.addLine')}</AppText>
      </FieldButton>
    </Row>
  );
}

const styles = StyleSheet.create({
  notation: { flex: 1 },
  onGradient: { backgroundColor: COLORS.card },
});
