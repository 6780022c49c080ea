import type { WebViewProps } from '@fourscore/mobile/src/services/webView';
import { useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';

import { resolveFakePageUrl } from './fakePageUrl';

const FRAME_STYLE = { flex: 1, border: 0, background: 'white' };

/**
 * An iframe in place of react-native-webview. A frame cannot report its navigations, so a fake
 * page announces one to a custom scheme with `parent.postMessage({ navigateTo: url }, '*')`.
 */
export function IframeWebView({
  source: page,
  style,
  onLoadProgress,
  onLoadEnd,
  onError,
  onShouldStartLoadWithRequest,
}: WebViewProps) {
  const uri = resolveFakePageUrl(page.uri);
  const frame = useRef<HTMLIFrameElement>(null);
  const reportProgress = useEffectEvent((progress: number) =>
    onLoadProgress?.({ nativeEvent: { progress } }),
  );
  const reportError = useEffectEvent(() => onError?.());
  const reportNavigation = useEffectEvent((url: string) => onShouldStartLoadWithRequest?.({ url }));

  useEffect(() => {
    const controller = new AbortController();
    reportProgress(0.1);
    // An iframe has no error event, so a separate request detects an unreachable page.
    fetch(uri, { method: 'HEAD', mode: 'no-cors', signal: controller.signal }).catch(() => {
      if (!controller.signal.aborted) reportError();
    });
    window.addEventListener(
      'message',
      ({ source, data }) => {
        if (source === frame.current?.contentWindow && typeof data?.navigateTo === 'string')
          reportNavigation(data.navigateTo);
      },
      { signal: controller.signal },
    );
    return () => controller.abort();
  }, [uri]);

  function handleLoad() {
    onLoadProgress?.({ nativeEvent: { progress: 1 } });
    onLoadEnd?.();
  }

  return (
    <View style={[{ flex: 1 }, style]}>
      <iframe
        ref={frame}
        title="Web page"
        src={uri}
        sandbox="allow-forms allow-same-origin allow-scripts"
        onLoad={handleLoad}
        style={FRAME_STYLE}
      />
    </View>
  );
}
