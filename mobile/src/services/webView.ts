import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface WebViewHandle {
  goBack(): void;
}

/** The subset of react-native-webview's props that the app uses. */
export interface WebViewProps {
  ref?: Ref<WebViewHandle>;
  source: { uri: string };
  style?: StyleProp<ViewStyle>;
  /** URLs outside this list are passed to the system without reaching `onShouldStartLoadWithRequest`. */
  originWhitelist?: string[];
  incognito?: boolean;
  /** Android only. When true, a `target=_blank` link bypasses `onShouldStartLoadWithRequest`. */
  setSupportMultipleWindows?: boolean;
  onNavigationStateChange?: (state: { url: string; canGoBack: boolean }) => void;
  onLoadProgress?: (event: { nativeEvent: { progress: number } }) => void;
  onLoadEnd?: () => void;
  onError?: () => void;
  onHttpError?: (event: { nativeEvent: { statusCode: number } }) => void;
  onShouldStartLoadWithRequest?: (request: { url: string; isTopFrame?: boolean }) => boolean;
}

export type WebViewComponent = ComponentType<WebViewProps>;

export function isWebUrl(url: string): boolean {
  return /^https?:\/\//i.test(url);
}
