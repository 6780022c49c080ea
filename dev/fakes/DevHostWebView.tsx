import type { WebViewProps } from '@fourscore/mobile/src/services/webView';
import type { Ref } from 'react';
import { WebView } from 'react-native-webview';

import { resolveFakePageUrl } from './fakePageUrl';

/** The real WebView, with the fakes' loopback addresses redirected to the dev machine. */
export function DevHostWebView({ source, ref, ...props }: WebViewProps) {
  return (
    <WebView
      source={{ uri: resolveFakePageUrl(source.uri) }}
      ref={ref as Ref<WebView>}
      {...props}
    />
  );
}
