import { useCallback } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, LAYOUT, TONES } from '@/constants/theme';
import { UNDO_WINDOW_MS } from '@/store/undoPile';
import { useStores } from './useStores';

const DURATIONS_MS = { done: 2000, failed: 6000, undo: UNDO_WINDOW_MS };

type ShowToast = (
  text: string,
  kind?: keyof typeof DURATIONS_MS,
  action?: { text: string; onPress: () => void },
) => void;

export function useToast(): ShowToast {
  const { toaster } = useStores().services;
  const { bottom } = useSafeAreaInsets();
  return useCallback(
    (text, kind = 'done', action) =>
      toaster.show({
        text,
        durationMs: DURATIONS_MS[kind],
        marginBottom: bottom + LAYOUT.bottomBarHeight + LAYOUT.gap,
        backgroundColor: COLORS.dialog,
        action: action && { ...action, textColor: TONES.warning },
      }),
    [toaster, bottom],
  );
}
