import { useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { TicketRow } from '@/components/ticket/TicketRow';
import { Icon } from '@/components/ui/Icon';
import { COLORS, LAYOUT, RADII } from '@/constants/theme';
import type { Ticket } from '@/domain/ticket';
import { useWording } from '@/hooks/useWording';

const ACTION_WIDTH = 130;
const DELETE_THRESHOLD = 90;

function DeleteAction({ drag }: { drag: SharedValue<number> }): ReactElement {
  // Rows are translucent, so the action slides in beside one instead of lying under it.
  const sliding = useAnimatedStyle(() => ({
    transform: [{ translateX: drag.get() + ACTION_WIDTH + LAYOUT.gap }],
  }));
  return (
    <Animated.View aria-hidden style={[styles.action, sliding]}>
      <Icon name="trash" size={24} tone="selected" />
    </Animated.View>
  );
}

export interface RowActions {
  onOpen: (ticket: Ticket) => void;
  onDelete: (ticket: Ticket) => Promise<boolean>;
}

export function DeletableTicketRow({
  ticket,
  onOpen,
  onDelete,
}: RowActions & { ticket: Ticket }): ReactElement {
  const { t } = useWording();
  const swipeable = useRef<SwipeableMethods>(null);
  // A swipe with a mouse ends in a press as well.
  const wasSwiped = useRef(false);

  async function remove(): Promise<void> {
    if (!(await onDelete(ticket))) swipeable.current?.close();
  }

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      rightThreshold={DELETE_THRESHOLD}
      renderRightActions={(_, drag) => <DeleteAction drag={drag} />}
      onSwipeableOpenStartDrag={() => (wasSwiped.current = true)}
      onSwipeableWillOpen={remove}
    >
      <TicketRow
        ticket={ticket}
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && remove()}
        onPressIn={() => (wasSwiped.current = false)}
        onPress={() => wasSwiped.current || onOpen(ticket)}
      />
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: {
    width: ACTION_WIDTH,
    marginVertical: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
    backgroundColor: COLORS.loss,
  },
});
