import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';

import { OFFLINE_MESSAGE } from '../../api/errorMessages';
import { type FavoriteList, useFavoritesQuery } from '../../api/favorites';
import { useIsOnline } from '../../api/network';
import { BottomSheet } from '../../components/BottomSheet';
import { ListCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QueryBoundary } from '../../components/QueryBoundary';
import { SkeletonRows } from '../../components/Skeleton';
import { Row } from '../../components/Stack';
import { Switch } from '../../components/Switch';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { ALERT_KIND_DETAILS, ALERT_KINDS } from './alertKinds';
import { PermissionBanner } from './PermissionBanner';
import { useAlertToggles } from './useAlertToggles';

interface Props {
  ticker: string;
  isOpen: boolean;
  onClose: () => void;
}

export function AlertSettingsSheet({ ticker, isOpen, onClose }: Props) {
  const navigation = useNavigation();
  const query = useFavoritesQuery();

  function openPaywall() {
    onClose();
    navigation.navigate('Paywall');
  }

  return (
    <BottomSheet title={`${ticker} alerts`} isOpen={isOpen} onClose={onClose}>
      <QueryBoundary query={query} skeleton={<SkeletonRows count={ALERT_KINDS.length} />}>
        {(favorites) => (
          <AlertSwitches ticker={ticker} favorites={favorites} onUpgrade={openPaywall} />
        )}
      </QueryBoundary>
    </BottomSheet>
  );
}

interface SwitchesProps {
  ticker: string;
  favorites: FavoriteList;
  onUpgrade: () => void;
}

function AlertSwitches({ ticker, favorites, onUpgrade }: SwitchesProps) {
  const isOnline = useIsOnline();
  const { toggles, setToggle, isFavorite, isAtLimit, isPaused } = useAlertToggles(
    ticker,
    favorites,
  );
  const hint = isFavorite
    ? 'At most 10 notifications a day. The rest wait in your inbox.'
    : `Turning on an alert adds ${ticker} to your favourites.`;
  return (
    <>
      <PermissionBanner hasAlerts={false} />
      {(isAtLimit || isPaused) && (
        <Notice
          title={isPaused ? 'These alerts are paused' : 'Your free alerts are in use'}
          message={`Free accounts get alerts for ${favorites.alertLimit} companies.`}
          action={{ label: 'Get Plus', onPress: onUpgrade }}
        />
      )}
      <ListCard>
        {toggles.map(({ kind, isOn, isLocked }) => {
          const { title, description, icon } = ALERT_KIND_DETAILS[kind];
          const rowProps = { title, subtitle: description, icon };
          return isLocked ? (
            <ListRow
              key={kind}
              {...rowProps}
              aria-label={`${title}. Locked, requires Fourscore Plus`}
              onPress={onUpgrade}
              trailing={
                <Row gap="xs">
                  <Icon icon={Lock} size={14} color="primary" />
                  <Tag label="Plus" color="primary" />
                </Row>
              }
            />
          ) : (
            <ListRow
              key={kind}
              {...rowProps}
              trailing={
                <Switch
                  label={title}
                  value={isOn}
                  isDisabled={!isOnline}
                  onChange={(value) => setToggle(kind, value)}
                />
              }
            />
          );
        })}
      </ListCard>
      <Text variant="caption" color="textTertiary" align="center">
        {isOnline ? hint : OFFLINE_MESSAGE}
      </Text>
    </>
  );
}
