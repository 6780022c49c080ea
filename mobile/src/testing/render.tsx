import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { onlineManager } from '@tanstack/react-query';
import { act, render, userEvent, waitFor } from '@testing-library/react-native';
import type { ComponentType, ReactElement, ReactNode } from 'react';

import { type Account, useAccountQuery, usePaidDataReset } from '../api/account';
import type { Resource } from '../api/queryClient';
import { saveSessionToken } from '../api/SessionProvider';
import { AppProviders } from '../AppProviders';
import { Screen } from '../components/Screen';
import { appLinking } from '../navigation/linking';
import { buildAccount, buildFavoriteList, buildMarketStatus } from './builders';
import { type Responses, stubServer } from './server';
import { buildServices, type ServiceOverrides } from './services';
import { socketEvents } from './socket';

interface RenderOptions {
  responses?: Responses;
  /** Overrides of the signed-in free user. null renders signed out. */
  account?: Partial<Account> | null;
  services?: ServiceOverrides;
}

/** The route under the screen being tested, which `goBack` reaches. */
export const PREVIOUS_ROUTE = 'Previous';

const TESTED_ROUTE = 'Tested';
const OTHER_ROUTES = [
  PREVIOUS_ROUTE,
  ...Object.keys(appLinking.config?.screens ?? {}),
  'Article',
  'BrokerAuthorization',
  'News',
  'Timeline',
  'Portfolio',
  'Email',
  'Code',
];

const Stack = createNativeStackNavigator();

const BlankScreen = () => <Screen>{null}</Screen>;

/** Renders `element` inside the app's real providers, over a stubbed server and fake services. */
export async function renderWithProviders(
  element: ReactElement,
  { responses, account = {}, services: overrides }: RenderOptions = {},
) {
  const token = account && 'test-token';
  if (token) await saveSessionToken(token);
  const server = stubServer({
    'GET /me': buildAccount(account ?? {}),
    'GET /favorites': buildFavoriteList(),
    'GET /market': buildMarketStatus(),
    ...responses,
  });
  const services = buildServices(overrides);
  render(
    <AppProviders services={services} storedState={{ token, themePreference: 'system' }}>
      {element}
    </AppProviders>,
  );
  return { user: userEvent.setup(), server, services };
}

/** Renders one screen in a stack whose other routes are blank. */
export async function renderScreen(
  component: ComponentType<never>,
  { params, ...options }: RenderOptions & { params?: object } = {},
) {
  const navigation = createNavigationContainerRef();
  const navigator = (
    <NavigationContainer
      ref={navigation}
      initialState={{ routes: [{ name: PREVIOUS_ROUTE }, { name: TESTED_ROUTE, params }] }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name={TESTED_ROUTE} component={component as ComponentType} />
        {OTHER_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} component={BlankScreen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
  const result = await renderWithProviders(
    options.account === null ? navigator : <AccountGate>{navigator}</AccountGate>,
    options,
  );
  await waitFor(() => expect(navigation.isReady()).toBe(true));

  function getCurrentRoute() {
    const route = navigation.getCurrentRoute();
    return { name: route?.name, params: route?.params };
  }

  return { ...result, navigation, getCurrentRoute };
}

/** Renders a section or a component inside a Screen. */
export function renderComponent(element: ReactElement, options?: RenderOptions) {
  return renderScreen(() => <Screen>{element}</Screen>, options);
}

export async function setOnline(isOnline: boolean) {
  await act(async () => onlineManager.setOnline(isOnline));
}

/** Delivers the server's `changed` event. */
export async function emitChange(resource: Resource) {
  await act(async () => void socketEvents.emit('changed', { resource }));
}

/** As in the app, a screen mounts only once the account is loaded. */
function AccountGate({ children }: { children: ReactNode }) {
  const { data } = useAccountQuery();
  return data ? <TierWatcher tier={data.tier}>{children}</TierWatcher> : null;
}

function TierWatcher({ tier, children }: { tier: Account['tier']; children: ReactNode }) {
  usePaidDataReset(tier);
  return children;
}
