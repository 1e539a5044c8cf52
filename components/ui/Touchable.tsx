import { useId, type ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { LAYOUT } from '@/constants/theme';
import { isStrayTap } from '@/utils/doubleTap';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a row as tall as a thumb, which dims while pressed. */
export function Touchable({ style, onPress, ...props }: TouchableProps): ReactElement {
  const id = useId();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      onPress={(event) => isStrayTap(id, event.nativeEvent) || onPress?.(event)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: LAYOUT.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
