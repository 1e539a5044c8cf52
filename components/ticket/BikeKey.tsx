import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { BIKE_COLORS, COLORS, RADII, TONES } from '@/constants/theme';
import { ALL } from '@/domain/notation';
import { useWording } from '@/hooks/useWording';
import { lightHaptic } from '@/utils/haptics';

const NO_JERSEY = { fill: COLORS.white, digit: TONES.selected };

export type KeyValue = number | typeof ALL;

interface Props {
  value: KeyValue;
  isFrame: boolean;
  selected: boolean;
  disabled: boolean;
  /** Five to a row, where a column's keys are one under another. */
  inGrid: boolean;
  onPress: (value: KeyValue) => void;
}

export const BikeKey = memo(function BikeKey({
  value,
  isFrame,
  selected,
  disabled,
  inGrid,
  onPress,
}: Props): ReactElement {
  const { t } = useWording();
  const jersey = value === ALL || isFrame ? null : BIKE_COLORS[value - 1];
  const { fill, digit } = jersey ?? NO_JERSEY;
  return (
    <Touchable
      role="checkbox"
      aria-checked={selected}
      disabled={disabled}
      style={[
        styles.key,
        inGrid && styles.inGrid,
        selected
          ? [styles.selected, { backgroundColor: fill }]
          : jersey && [styles.striped, { borderLeftColor: fill }],
      ]}
      onPress={() => {
        lightHaptic();
        onPress(value);
      }}
    >
      <AppText size={value === ALL ? 'body' : 'title'} bold style={selected && { color: digit }}>
        {value === ALL ? t('editor.all') : value}
      </AppText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  key: { borderRadius: RADII.input, backgroundColor: COLORS.glass },
  inGrid: { width: '18.4%', minHeight: 50 },
  striped: { borderLeftWidth: 5, paddingRight: 5 },
  selected: { borderWidth: 2, borderColor: COLORS.white },
});
