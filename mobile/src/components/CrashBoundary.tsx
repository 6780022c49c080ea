import { useQueryClient } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactNode } from 'react';
import { View } from 'react-native';

import { ACCOUNT_STATE_KEY } from '../api/accountState';
import { createStyles } from '../theme';
import { EmptyState } from './EmptyState';

/** Replaces a tree that threw while rendering with a way to restart it. React reports the error. */
export class CrashBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashNotice onRestart={() => this.setState({ hasCrashed: false })} />;
  }
}

function CrashNotice({ onRestart }: { onRestart: () => void }) {
  const styles = useStyles();
  const queryClient = useQueryClient();

  function restartApp() {
    // A cached response may be the cause, and would crash the next render too.
    queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== ACCOUNT_STATE_KEY });
    onRestart();
  }

  return (
    <View style={styles.screen}>
      <EmptyState
        icon={CircleAlert}
        iconColor="negative"
        title="Fourscore hit a problem"
        message="Your account and your orders are not affected."
        action={{ label: 'Restart', onPress: restartApp }}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.background },
}));
