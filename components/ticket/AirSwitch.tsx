import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS, LAYOUT, RADII } from '@/constants/theme';
import { useWording } from '@/hooks/useWording';

interface Props {
  isAir: boolean;
  onChange: (isAir: boolean) => void;
}

export function AirSwitch({ isAir, onChange }: Props): ReactElement {
  const { t } = useWording();
  return (
    <View role="radiogroup" aria-label={t('ticket.realOrAir')} style={styles.track}>
      {[false, true].map((air) => {
        const selected = air === isAir;
        return (
          <Touchable
            key={String(air)}
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(air)}
          >
            <View style={[styles.side, selected && styles.selected]}>
              <AppText bold={selected} centered tone={selected ? 'selected' : 'primary'}>
                {t(air ? 'ticket.air' : 'ticket.real')}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    paddingHorizontal: 4,
    borderRadius: RADII.card,
    backgroundColor: COLORS.glass,
  },
  side: { minWidth: LAYOUT.touchTarget, padding: 8, borderRadius: RADII.input },
  selected: { backgroundColor: COLORS.white },
});
