import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';

import { usePushPermission } from '../../api/push';
import { Notice } from '../../components/Notice';

/** Without alerts, the permission is left for the first toggle to request. */
export function PermissionBanner({ hasAlerts }: { hasAlerts: boolean }) {
  const { status, changePermission } = usePushPermission();
  if (status === 'denied') {
    return (
      <Notice
        tone="warning"
        icon={BellOff}
        title="Notifications are off"
        message="Alerts only reach your inbox."
        action={{ label: 'Open Settings', onPress: changePermission }}
      />
    );
  }
  if (status === 'undetermined' && hasAlerts) {
    return (
      <Notice
        icon={BellRing}
        title="Get alerts on this phone"
        message="At most 10 notifications a day."
        action={{ label: 'Allow', onPress: changePermission }}
      />
    );
  }
  return null;
}
