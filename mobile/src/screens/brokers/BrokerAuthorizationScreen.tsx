import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen, useBottomInset } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { isWebUrl } from '../../services/webView';

const REDIRECT_URI = 'fourscore://broker-callback';
const ALLOWED_ORIGINS = ['https://*', 'http://*', 'fourscore://*'];
const MIN_SERVER_ERROR_STATUS = 500;

export function BrokerAuthorizationScreen({
  route,
  navigation,
}: ScreenProps<'BrokerAuthorization'>) {
  const { authorizationUrl, brokerName } = route.params;
  const { WebView } = useServices();
  const bottomInset = useBottomInset();
  const [progress, setProgress] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);
  const [pageUrl, setPageUrl] = useState(authorizationUrl);

  function interceptRedirect({ url }: { url: string }): boolean {
    if (!url.startsWith(REDIRECT_URI)) return !url.startsWith('fourscore:');
    const { code, state, error } = Object.fromEntries(new URL(url).searchParams);
    navigation.popTo('LinkBroker', { code, state, error });
    return false;
  }

  const title = (
    <>
      <Text role="heading" variant="bodyStrong" numberOfLines={1}>
        {brokerName}
      </Text>
      <Text variant="figureTiny" color="textTertiary" numberOfLines={1} ellipsizeMode="head">
        {new URL(pageUrl).hostname}
      </Text>
    </>
  );
  return (
    <Screen header={<Header leading="close" title={title} />}>
      {hasFailed ? (
        <Column fill justify="center">
          <EmptyState
            icon={CircleAlert}
            iconColor="negative"
            title={`Couldn't reach ${brokerName}`}
            message="Nothing was linked. Check your connection and try again."
            action={{ label: 'Retry', onPress: () => setHasFailed(false) }}
          />
        </Column>
      ) : (
        <View style={[styles.fill, { paddingBottom: bottomInset }]}>
          <WebView
            incognito
            source={{ uri: authorizationUrl }}
            originWhitelist={ALLOWED_ORIGINS}
            onShouldStartLoadWithRequest={interceptRedirect}
            onNavigationStateChange={({ url }) => isWebUrl(url) && setPageUrl(url)}
            onLoadProgress={({ nativeEvent }) => setProgress(nativeEvent.progress)}
            onError={() => setHasFailed(true)}
            onHttpError={({ nativeEvent }) =>
              setHasFailed(nativeEvent.statusCode >= MIN_SERVER_ERROR_STATUS)
            }
            style={styles.fill}
          />
          {progress < 1 && <ProgressBar fraction={progress} height={2} style={styles.progress} />}
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  progress: { position: 'absolute', top: 0, left: 0, right: 0 },
});
