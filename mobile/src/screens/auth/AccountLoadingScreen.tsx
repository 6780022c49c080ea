import type { UseQueryResult } from '@tanstack/react-query';
import { View } from 'react-native';

import { type Account, useSignOutMutation } from '../../api/account';
import { Button } from '../../components/Button';
import { Mark } from '../../components/Mark';
import { QueryFallback } from '../../components/QueryBoundary';
import { createStyles, spacing } from '../../theme';

/** Continues the splash screen until the account is loaded, from the cache or the server. */
export function AccountLoadingScreen({ query }: { query: UseQueryResult<Account> }) {
  const styles = useStyles();
  const signOut = useSignOutMutation();
  return (
    <View style={styles.screen}>
      <QueryFallback
        query={query}
        skeleton={
          <View accessible aria-label="Loading" style={styles.mark}>
            <Mark size={96} />
          </View>
        }
      />
      {(query.isError || query.isPaused) && (
        <Button
          label="Sign out"
          variant="ghost"
          isLoading={signOut.isPending}
          onPress={() => signOut.mutate()}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    backgroundColor: colors.background,
  },
  mark: { alignSelf: 'center' },
}));
