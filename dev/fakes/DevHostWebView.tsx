import type { WebViewProps } from '@fourscore/mobile/src/services/webView';
import { WebView } from 'react-native-webview';

import { devHost } from '../environment';

/** The real WebView, with the fakes' loopback addresses redirected to the dev machine. */
export function DevHostWebView({ source, ...props }: WebViewProps) {
  return <WebView source={{ uri: source.uri.replace('//127.0.0.1', `//${devHost}`) }} {...props} />;
}
