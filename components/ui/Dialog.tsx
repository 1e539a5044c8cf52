import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, LAYOUT, RADII } from '@/constants/theme';
import { useWording } from '@/hooks/useWording';
import { isStrayTap } from '@/utils/doubleTap';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';

interface Props {
  title: string;
  onClose: () => void;
  /** The time to focus a field: Android's dialog window takes no focus before. */
  onShow?: () => void;
  /** Buttons that stay in view. A dialog that has them is not closed by a stray tap outside. */
  actions?: ReactNode;
  children: ReactNode;
}

/** Shown for as long as it is rendered. */
export function Dialog({ title, onClose, onShow, actions, children }: Props): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const { t } = useWording();
  const { y } = useSafeAreaFrame();
  // A dialog makes room only for a keyboard that rises after it opened.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onShow={onShow}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => !actions}
          onResponderRelease={({ nativeEvent }) => isStrayTap('scrim', nativeEvent) || onClose()}
        />
        <View
          style={[
            styles.dialog,
            { marginTop: y + top + LAYOUT.gutter, marginBottom: bottom + LAYOUT.gutter },
          ]}
        >
          <Row spread style={styles.heading}>
            <AppText role="heading" size="title" bold>
              {title}
            </AppText>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.scroll}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {actions && (
            <Row wrap style={styles.content}>
              {actions}
            </Row>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 12,
    backgroundColor: COLORS.scrim,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: LAYOUT.maxWidth - 2 * LAYOUT.gutter,
    borderWidth: 1,
    borderColor: COLORS.outline,
    borderRadius: RADII.dialog,
    backgroundColor: COLORS.dialog,
  },
  heading: { padding: 6, paddingLeft: LAYOUT.cardPadding },
  scroll: { flexGrow: 0 },
  content: { padding: LAYOUT.cardPadding, paddingTop: 0, gap: LAYOUT.gap },
});
