import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused, useScrollToTop } from '@react-navigation/native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, use, useRef } from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  type ScrollViewProps,
  type StyleProp,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '../api/network';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { createStyles, spacing } from '../theme';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { ToastHost } from './Toast';

interface ScreenProps {
  header?: ReactNode;
  /** Pinned above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** "bar" draws the footer on a surface with a top border. */
  footerVariant?: 'plain' | 'bar';
  testID?: string;
  children: ReactNode;
}

/** The space that the home indicator takes from this screen. Inside a tab, the tab bar takes it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return use(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

/** The root of every screen: safe areas, offline banner, keyboard avoidance and toasts. */
export function Screen({ header, footer, footerVariant = 'plain', testID, children }: ScreenProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  return (
    <KeyboardAvoidingView
      testID={testID}
      behavior="padding"
      keyboardVerticalOffset={footer ? -bottomInset : 0}
      style={[styles.screen, { paddingTop: top }]}
    >
      <OfflineBanner />
      {header}
      <View style={styles.fill}>
        {children}
        <FocusedToastHost bottomInset={footer ? 0 : bottomInset} />
      </View>
      {footer ? (
        <View
          style={[
            styles.footer,
            footerVariant === 'bar' && styles.footerBar,
            { paddingBottom: bottomInset + spacing.md },
          ]}
        >
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const SCROLL_EVENT_INTERVAL_MS = 16;

interface ScrollContentProps extends Pick<ScrollViewProps, 'onScroll'> {
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  /** Closes the keyboard when the user scrolls. */
  dismissesKeyboard?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A scroll view with the screen's padding and a 16-point gap between its children. */
export function ScrollContent({
  onRefresh,
  onScroll,
  dismissesKeyboard,
  contentStyle,
  children,
}: ScrollContentProps) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const refreshProps = usePullToRefresh(onRefresh);
  const scrollView = useRef<ScrollView>(null);
  useScrollToTop(scrollView);
  return (
    <ScrollView
      ref={scrollView}
      onScroll={onScroll}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={dismissesKeyboard ? 'on-drag' : 'none'}
      refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: bottomInset + spacing.lg },
        contentStyle,
      ]}
    >
      {children}
    </ScrollView>
  );
}

export function ScrollScreen({
  onRefresh,
  onScroll,
  contentStyle,
  children,
  ...screenProps
}: ScreenProps & Omit<ScrollContentProps, 'dismissesKeyboard'>) {
  const styles = useStyles();
  return (
    <Screen {...screenProps}>
      <ScrollContent
        onRefresh={onRefresh}
        onScroll={onScroll}
        contentStyle={[screenProps.footer ? styles.contentAboveFooter : null, contentStyle]}
      >
        {children}
      </ScrollContent>
    </Screen>
  );
}

function FocusedToastHost({ bottomInset }: { bottomInset: number }) {
  return useIsFocused() ? <ToastHost bottomInset={bottomInset} /> : null;
}

function OfflineBanner() {
  const styles = useStyles();
  const isFocused = useIsFocused();
  if (useIsOnline() || !isFocused) return null;
  return (
    <Row role="status" testID="offline-banner" justify="center" gap="sm" style={styles.banner}>
      <Icon icon={WifiOff} size={14} color="warning" />
      <Text variant="captionStrong" color="textSecondary">
        No connection
      </Text>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  contentAboveFooter: { paddingBottom: spacing.lg },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  footerBar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  banner: { paddingVertical: spacing.xs + 2, backgroundColor: colors.surfaceStrong },
}));
