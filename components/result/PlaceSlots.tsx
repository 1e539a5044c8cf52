import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BikeBadge } from '@/components/ticket/BikeBadge';
import { Caption } from '@/components/ui/Caption';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS, LAYOUT, RADII } from '@/constants/theme';
import { isAwarded, type Podium } from '@/domain/entry/podium';
import { useWording } from '@/hooks/useWording';
import { NO_FIGURE } from '@/utils/format';
import { placeLabel } from '@/utils/labels';

interface Props {
  podium: Podium;
  /** Where the next tap on a bike goes. */
  nextPlace?: number | null;
  /** Given while a dead heat is being entered, which makes the places tappable. */
  onChoosePlace?: (place: number) => void;
}

export function PlaceSlots({ podium, nextPlace, onChoosePlace }: Props): ReactElement {
  const wording = useWording();
  return (
    <Row style={styles.slots}>
      {podium.map((bikes, place) => {
        const slot = (
          <Row wrap style={[styles.slot, place === nextPlace && styles.next]}>
            <Caption>{placeLabel(place, wording)}</Caption>
            {bikes.map((bike) => (
              <BikeBadge key={bike} mark={bike} />
            ))}
            {!isAwarded(podium, place) && <Caption>{NO_FIGURE}</Caption>}
          </Row>
        );
        return !onChoosePlace || !isAwarded(podium, place) ? (
          <View key={place} accessible style={styles.share}>
            {slot}
          </View>
        ) : (
          <Touchable
            key={place}
            role="radio"
            aria-checked={place === nextPlace}
            style={styles.share}
            onPress={() => onChoosePlace(place)}
          >
            {slot}
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  slots: { alignItems: 'stretch', gap: 6 },
  share: { flex: 1, flexDirection: 'row', alignItems: 'stretch' },
  slot: {
    flex: 1,
    minHeight: LAYOUT.touchTarget,
    justifyContent: 'center',
    alignContent: 'center',
    gap: 4,
    padding: 4,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADII.input,
    backgroundColor: COLORS.glass,
  },
  next: { borderColor: COLORS.white },
});
