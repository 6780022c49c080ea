import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** The subset of react-native-webview's props that the app uses. */
export interface WebViewProps {
  source: { uri: string };
  style?: StyleProp<ViewStyle>;
  /** URLs outside this list are passed to the system without reaching `onShouldStartLoadWithRequest`. */
  originWhitelist?: string[];
  incognito?: boolean;
  onLoadProgress?: (event: { nativeEvent: { progress: number } }) => void;
  onLoadEnd?: () => void;
  onError?: () => void;
  onHttpError?: (event: { nativeEvent: { statusCode: number } }) => void;
  onShouldStartLoadWithRequest?: (request: { url: string }) => boolean;
}

export type WebViewComponent = ComponentType<WebViewProps>;
