import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useConfirm } from './useConfirm';
import { useWording } from './useWording';

interface LeaveGuard {
  /** Lets the screen go without a question, once its work is kept. */
  release(): void;
  /** Releases it and goes back. Only the first call does anything. */
  leave(): void;
}

/** Asks before a changed form is left, by its arrow or Android's back button. */
export function useLeaveGuard(hasChanges: boolean): LeaveGuard {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { t } = useWording();
  const isReleased = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const mayLeave =
      isReleased.current ||
      (await confirm({
        title: t('leave.title'),
        message: t('leave.message'),
        confirmLabel: t('leave.discard'),
        cancelLabel: t('leave.stay'),
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  // A back swipe that is refused springs back and raises the keyboard over the question.
  useEffect(
    () => navigation.setOptions({ gestureEnabled: hasChanges ? false : undefined }),
    [navigation, hasChanges],
  );

  const release = (): void => {
    isReleased.current = true;
  };
  return {
    release,
    leave() {
      if (isReleased.current) return;
      release();
      navigation.goBack();
    },
  };
}
