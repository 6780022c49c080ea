import * as Linking from 'expo-linking';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import Share from 'lucide-react-native/icons/share';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { OFFLINE_MESSAGE } from '../../api/errorMessages';
import { useIsOnline } from '../../api/network';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Header } from '../../components/Header';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen, useBottomInset } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useShowToast } from '../../components/Toast';
import { useBackButton } from '../../hooks/useBackButton';
import { useShare } from '../../hooks/useShare';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { isWebUrl, type WebViewHandle } from '../../services/webView';

const PROGRESS_HEIGHT = 2;
const INITIAL_PROGRESS = 0.1;

/** iOS also reports subframes, and consent dialogs and embeds load theirs from these schemes. */
function isAllowedRequest({ url, isTopFrame }: { url: string; isTopFrame?: boolean }): boolean {
  return isWebUrl(url) || (isTopFrame === false && /^(about|blob|data):/i.test(url));
}

/** A 401 or 403 is not a failure: publishers send their subscription page with it. */
const isFailureStatus = (status: number) => status === 404 || status === 410 || status >= 500;

export function ArticleScreen({ route }: ScreenProps<'Article'>) {
  const { url, title, source } = route.params;
  const share = useShare();
  const canOpen = isWebUrl(url);
  const header = (
    <Header
      title={
        <View style={styles.title}>
          <Text role="heading" variant="bodyStrong" align="center" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" color="textTertiary" align="center" numberOfLines={1}>
            {source}
          </Text>
        </View>
      }
      actions={
        canOpen && <IconButton icon={Share} label="Share" onPress={() => share(title, url)} />
      }
    />
  );
  return (
    <Screen testID="article-screen" header={header}>
      {canOpen ? (
        <WebPage key={url} url={url} />
      ) : (
        <Column fill justify="center">
          <EmptyState
            icon={Link2Off}
            iconColor="textTertiary"
            title="This link can't be opened"
            message="Fourscore opens web pages only."
          />
        </Column>
      )}
    </Screen>
  );
}

function WebPage({ url }: { url: string }) {
  const { WebView } = useServices();
  const bottomInset = useBottomInset();
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const [hasFailed, setHasFailed] = useState(false);
  const [canGoBack, setCanGoBack] = useState(false);
  const webView = useRef<WebViewHandle>(null);

  useBackButton(canGoBack && !hasFailed, () => webView.current?.goBack());

  function reloadPage() {
    setCanGoBack(false);
    setProgress(INITIAL_PROGRESS);
    setHasFailed(false);
  }

  if (hasFailed) return <PageError url={url} onRetry={reloadPage} />;
  return (
    <Column fill style={{ paddingBottom: bottomInset }}>
      <View style={styles.progress}>
        {progress < 1 && (
          <View accessible role="progressbar" aria-label="Loading page">
            <ProgressBar fraction={progress} height={PROGRESS_HEIGHT} />
          </View>
        )}
      </View>
      <WebView
        ref={webView}
        // Release builds block cleartext pages on both platforms.
        source={{ uri: url.replace(/^http:/i, 'https:') }}
        // Every navigation reaches the handler, so none is passed on to another app.
        originWhitelist={['*']}
        setSupportMultipleWindows={false}
        onShouldStartLoadWithRequest={isAllowedRequest}
        onNavigationStateChange={(state) => setCanGoBack(state.canGoBack)}
        onLoadProgress={({ nativeEvent }) => setProgress(nativeEvent.progress)}
        onLoadEnd={() => setProgress(1)}
        onError={() => setHasFailed(true)}
        onHttpError={({ nativeEvent }) => setHasFailed(isFailureStatus(nativeEvent.statusCode))}
      />
    </Column>
  );
}

function PageError({ url, onRetry }: { url: string; onRetry: () => void }) {
  const isOnline = useIsOnline();
  const showToast = useShowToast();

  function openInBrowser() {
    Linking.openURL(url).catch(() => showToast({ message: "Your browser couldn't be opened." }));
  }

  return (
    <Column fill justify="center" align="center">
      <EmptyState
        icon={isOnline ? CircleAlert : WifiOff}
        iconColor={isOnline ? 'negative' : 'textTertiary'}
        title="Couldn't load this page"
        message={isOnline ? 'The site may be down, or the page may have moved.' : OFFLINE_MESSAGE}
        action={{ label: 'Retry', onPress: onRetry }}
      />
      {isOnline && (
        <Button
          label="Open in browser"
          icon={ExternalLink}
          variant="ghost"
          size="compact"
          onPress={openInBrowser}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { alignSelf: 'stretch' },
  progress: { height: PROGRESS_HEIGHT },
});
