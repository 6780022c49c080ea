import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useAccountQuery } from '../api/account';
import { useSession } from '../api/SessionProvider';
import { AccountLoadingScreen } from '../screens/auth/AccountLoadingScreen';
import { CodeScreen } from '../screens/auth/CodeScreen';
import { EmailScreen } from '../screens/auth/EmailScreen';
import { OnboardingScreen } from '../screens/auth/OnboardingScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { AppNavigator } from './AppNavigator';
import { appLinking, authLinking } from './linking';
import type { AuthParamList } from './routes';
import { ThemedContainer } from './ThemedContainer';

const Stack = createNativeStackNavigator<AuthParamList>();
const SCREEN_OPTIONS = { headerShown: false };

export function RootNavigator() {
  return useSession().token === null ? <SignedOutNavigator /> : <SignedInNavigator />;
}

function SignedOutNavigator() {
  return (
    <ThemedContainer linking={authLinking}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="Email" component={EmailScreen} />
        <Stack.Screen name="Code" component={CodeScreen} />
      </Stack.Navigator>
    </ThemedContainer>
  );
}

function SignedInNavigator() {
  const accountQuery = useAccountQuery();
  const account = accountQuery.data;
  if (!account) return <AccountLoadingScreen query={accountQuery} />;
  // The containers have distinct keys so that the app's one reads the pending link when it mounts.
  if (account.displayName === null) {
    return (
      <ThemedContainer key="onboarding">
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        </Stack.Navigator>
      </ThemedContainer>
    );
  }
  return (
    <ThemedContainer key="app" linking={appLinking}>
      <AppNavigator account={account} />
    </ThemedContainer>
  );
}
