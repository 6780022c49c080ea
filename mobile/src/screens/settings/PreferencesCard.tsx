import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Coins from 'lucide-react-native/icons/coins';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState } from 'react';

import type { Account } from '../../api/account';
import { usePushPermission } from '../../api/push';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { OptionSheet, type SheetOption } from '../../components/OptionSheet';
import type { PushPermissionStatus } from '../../services/push';
import { useTheme } from '../../theme';
import type { ThemePreference } from '../../theme/ThemeProvider';

const THEME_OPTIONS: SheetOption<ThemePreference>[] = [
  { value: 'system', label: 'Match phone' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

const PERMISSION_LABELS: Record<PushPermissionStatus, string> = {
  granted: 'On',
  denied: 'Off',
  undetermined: 'Turn on',
};

export function PreferencesCard({ account }: { account: Account }) {
  const navigation = useNavigation();
  const { preference, setPreference } = useTheme();
  const { status, changePermission } = usePushPermission();
  const [isChoosingTheme, setIsChoosingTheme] = useState(false);
  return (
    <>
      <ListCard>
        <ListRow
          icon={Coins}
          title="Display currency"
          value={account.currency ?? undefined}
          onPress={() => navigation.navigate('EditProfile')}
        />
        <ListRow
          icon={SunMoon}
          title="Appearance"
          value={THEME_OPTIONS.find(({ value }) => value === preference)?.label}
          onPress={() => setIsChoosingTheme(true)}
        />
        <ListRow
          icon={Bell}
          title="Notifications"
          value={status && PERMISSION_LABELS[status]}
          onPress={changePermission}
        />
      </ListCard>
      <OptionSheet
        title="Appearance"
        options={THEME_OPTIONS}
        value={preference}
        isOpen={isChoosingTheme}
        onSelect={setPreference}
        onClose={() => setIsChoosingTheme(false)}
      />
    </>
  );
}
