import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

/** Holds a header, a body and a footer clear of the status bar and the keyboard. */
export function Screen({ children }: PropsWithChildren): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const { y } = useSafeAreaFrame();
  return (
    // Android draws edge to edge and no longer resizes for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={y - bottom}
      style={[styles.screen, { paddingTop: top }]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
