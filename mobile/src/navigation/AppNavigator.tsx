import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';

import type { Account } from '../api/account';
import { PaidDataGuard } from '../api/PaidDataGuard';
import { AlertsScreen } from '../screens/alerts/AlertsScreen';
import { PushListener } from '../screens/alerts/PushListener';
import { AnalystsScreen } from '../screens/analysts/AnalystsScreen';
import { BrokerAuthorizationScreen } from '../screens/brokers/BrokerAuthorizationScreen';
import { LinkBrokerScreen } from '../screens/brokers/LinkBrokerScreen';
import { CompanyScreen } from '../screens/company/CompanyScreen';
import { EarningsCalendarScreen } from '../screens/earnings/EarningsCalendarScreen';
import { EarningsScreen } from '../screens/earnings/EarningsScreen';
import { MethodologyScreen } from '../screens/methodology/MethodologyScreen';
import { ModerationScreen } from '../screens/moderation/ModerationScreen';
import { ArticleScreen } from '../screens/news/ArticleScreen';
import { CompanyNewsScreen } from '../screens/news/CompanyNewsScreen';
import { OrderHistoryScreen } from '../screens/orders/OrderHistoryScreen';
import { OrderStatusScreen } from '../screens/orders/OrderStatusScreen';
import { OrderTicketScreen } from '../screens/orders/OrderTicketScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { PurchaseRecovery } from '../screens/paywall/PurchaseRecovery';
import { PracticeHistoryScreen } from '../screens/portfolio/PracticeHistoryScreen';
import { FactorsScreen } from '../screens/score/FactorsScreen';
import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { EditProfileScreen } from '../screens/settings/EditProfileScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { BlockedAuthorsScreen } from '../screens/timeline/BlockedAuthorsScreen';
import { ComposeScreen } from '../screens/timeline/ComposeScreen';
import { PostScreen } from '../screens/timeline/PostScreen';
import { TrackRecordScreen } from '../screens/track-record/TrackRecordScreen';
import type { AppParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<AppParamList>();

// Modals are full-screen cards that slide up. Unlike native modals, they can push other screens
// and share the window's safe area and keyboard frame.
const MODAL_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
};

export function AppNavigator({ account }: { account: Account }) {
  return (
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Company" component={CompanyScreen} />
        <Stack.Screen name="Factors" component={FactorsScreen} />
        <Stack.Screen name="TrackRecord" component={TrackRecordScreen} />
        <Stack.Screen name="Methodology" component={MethodologyScreen} />
        <Stack.Screen name="Analysts" component={AnalystsScreen} />
        <Stack.Screen name="Earnings" component={EarningsScreen} />
        <Stack.Screen name="EarningsCalendar" component={EarningsCalendarScreen} />
        <Stack.Screen name="Article" component={ArticleScreen} />
        <Stack.Screen name="CompanyNews" component={CompanyNewsScreen} />
        <Stack.Screen name="Alerts" component={AlertsScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="EditProfile" component={EditProfileScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        <Stack.Screen name="Post" component={PostScreen} />
        <Stack.Screen name="BlockedAuthors" component={BlockedAuthorsScreen} />
        <Stack.Screen name="OrderStatus" component={OrderStatusScreen} />
        <Stack.Screen name="OrderHistory" component={OrderHistoryScreen} />
        <Stack.Screen name="PracticeHistory" component={PracticeHistoryScreen} />
        <Stack.Screen name="LinkBroker" component={LinkBrokerScreen} />
        <Stack.Screen name="BrokerAuthorization" component={BrokerAuthorizationScreen} />
        {account.role === 'moderator' && (
          <Stack.Screen name="Moderation" component={ModerationScreen} />
        )}
        <Stack.Group screenOptions={MODAL_OPTIONS}>
          <Stack.Screen name="Paywall" component={PaywallScreen} />
          <Stack.Screen name="Compose" component={ComposeScreen} />
          <Stack.Screen name="OrderTicket" component={OrderTicketScreen} />
        </Stack.Group>
      </Stack.Navigator>
      <PaidDataGuard tier={account.tier} />
      <PushListener />
      <PurchaseRecovery />
    </>
  );
}
