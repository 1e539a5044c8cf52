import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import type { FrameProps } from './hostedReader';

export function WebViewFrame({ link }: FrameProps): ReactElement {
  const webView = useRef<WebView>(null);
  const reply = (message: string): void => webView.current?.postMessage(message);

  return (
    <View aria-hidden style={styles.hidden}>
      <WebView
        ref={webView}
        source={{ uri: link.uri }}
        originWhitelist={['file://*']}
        allowFileAccess
        onMessage={({ nativeEvent }) => link.receive(nativeEvent.data, reply)}
        onError={link.close}
        onContentProcessDidTerminate={link.close}
        onRenderProcessGone={link.close}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // iOS starts a web view only once it is in a window, which rules out `display: 'none'`.
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
