import { PAGE_BASE_URL, type Command } from '@musical-eq/audio/messages';
import { AUDIO_PAGE_HTML } from '@musical-eq/audio/page';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { receive } from './link';

const SOURCE = { html: AUDIO_PAGE_HTML, baseUrl: PAGE_BASE_URL };
/** An address outside this list would be opened in the browser, not refused. */
const ANY_ORIGIN = ['*'];

/** The audio host in a web view. It must stay visible: hidden, it is throttled and gets no microphone. */
export function HostView({ onLost }: { onLost: () => void }) {
  const page = useRef<WebView>(null);
  const reply = (command: Command) => page.current?.postMessage(JSON.stringify(command));
  return (
    <View aria-hidden pointerEvents="none" style={styles.speck}>
      <WebView
        ref={page}
        testID="audio-page"
        source={SOURCE}
        style={styles.clear}
        originWhitelist={ANY_ORIGIN}
        // iOS asks about the inline page itself, under its base address.
        onShouldStartLoadWithRequest={({ url }) => url === PAGE_BASE_URL}
        mediaPlaybackRequiresUserAction={false}
        allowsInlineMediaPlayback
        // Or iOS puts back the status bar's first colour whenever the keyboard comes or goes.
        autoManageStatusBarEnabled={false}
        mediaCapturePermissionGrantType="grant"
        onMessage={({ nativeEvent }) => receive(JSON.parse(nativeEvent.data), reply)}
        onContentProcessDidTerminate={onLost}
        onRenderProcessGone={onLost}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  speck: { position: 'absolute', left: 0, bottom: 0, width: 1, height: 1 },
  clear: { backgroundColor: 'transparent' },
});
