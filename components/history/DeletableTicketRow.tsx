import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useSharedValue, withTiming } from 'react-native-reanimated';
import { TicketRow } from '@/components/ticket/TicketRow';
import { Icon } from '@/components/ui/Icon';
import { COLORS, LAYOUT, RADII } from '@/constants/theme';
import type { Ticket } from '@/domain/ticket';
import { useWording } from '@/hooks/useWording';

const SLOP = 14;
const DELETE_DISTANCE = 90;

export interface RowActions {
  onOpen: (ticket: Ticket) => void;
  onDelete: (ticket: Ticket) => Promise<boolean>;
}

/** One pan gesture, because the library's Swipeable costs more to mount than the row itself. */
export function DeletableTicketRow({
  ticket,
  onOpen,
  onDelete,
}: RowActions & { ticket: Ticket }): ReactElement {
  const { t } = useWording();
  const translateX = useSharedValue(0);
  const [wasSwiped, setWasSwiped] = useState(false);

  const remove = useCallback(async () => {
    translateX.set(withTiming(-LAYOUT.maxWidth));
    if (!(await onDelete(ticket))) translateX.set(withTiming(0));
  }, [translateX, onDelete, ticket]);

  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX(-SLOP)
        .failOffsetY([-SLOP, SLOP])
        .onStart(() => setWasSwiped(true))
        .onUpdate(({ translationX }) => translateX.set(Math.min(0, translationX)))
        .onEnd(({ translationX }, wasReleased) => {
          if (wasReleased && translationX < -DELETE_DISTANCE) remove();
          else translateX.set(withTiming(0));
        }),
    [translateX, remove],
  );

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <Animated.View style={{ transform: [{ translateX }] }}>
        <TicketRow
          ticket={ticket}
          accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === 'delete' && remove()
          }
          // A swipe with a mouse ends in a press as well.
          onPress={() => translateX.get() === 0 && onOpen(ticket)}
        />
        {wasSwiped && (
          <View style={styles.action}>
            <Icon name="trash" size={24} tone="selected" />
          </View>
        )}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  action: {
    position: 'absolute',
    top: 4,
    bottom: 4,
    left: '100%',
    width: LAYOUT.maxWidth,
    marginLeft: LAYOUT.cardPadding,
    justifyContent: 'center',
    paddingLeft: 28,
    borderRadius: RADII.input,
    backgroundColor: COLORS.loss,
  },
});
