import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS, LAYOUT, RADII } from '@/constants/theme';
import type { Toast, Toaster } from '@/services/toast';

const showing = createStore<{ toast: Toast | null }>(() => ({ toast: null }));

const hide = (): void => showing.setState({ toast: null });

export const pageToaster: Toaster = { show: (toast) => showing.setState({ toast }) };

/** Draws what a phone's snackbar would. */
export function PageToast(): ReactElement | null {
  const { toast } = useStore(showing);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hide, toast.durationMs);
    return () => clearTimeout(timer);
  }, [toast]);
  if (!toast) return null;

  const { text, action, backgroundColor, marginBottom } = toast;
  return (
    <View
      role="status"
      style={[styles.toast, { backgroundColor, bottom: marginBottom }, !action && styles.passive]}
    >
      <AppText style={styles.text}>{text}</AppText>
      {action && (
        <Touchable
          onPress={() => {
            hide();
            action.onPress();
          }}
        >
          <AppText bold style={{ color: action.textColor }}>
            {action.text}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    width: '92%',
    maxWidth: LAYOUT.maxWidth - 2 * LAYOUT.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: LAYOUT.cardPadding,
    borderWidth: 1,
    borderColor: COLORS.outline,
    borderRadius: RADII.card,
  },
  passive: { pointerEvents: 'none' },
  text: { flex: 1, paddingVertical: 13 },
});
