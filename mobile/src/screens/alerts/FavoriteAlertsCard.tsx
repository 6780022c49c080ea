import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';

import type { CompanySummary } from '../../api/companies';
import type { FavoriteList } from '../../api/favorites';
import { useIsOnline } from '../../api/network';
import { Card } from '../../components/Card';
import { CompanyLogo } from '../../components/CompanyLogo';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { playHaptic } from '../../services/haptics';
import { createStyles, radius, spacing } from '../../theme';
import { ALERT_KIND_DETAILS } from './alertKinds';
import { useAlertToggles } from './useAlertToggles';

interface Props {
  company: CompanySummary;
  favorites: FavoriteList;
}

export function FavoriteAlertsCard({ company: { ticker, name, logoUrl }, favorites }: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { toggles, setToggle, isPaused } = useAlertToggles(ticker, favorites);
  const enabledCount = toggles.filter((toggle) => toggle.isOn).length;
  return (
    <Card gap="md" style={styles.card}>
      <Row gap="md">
        <CompanyLogo ticker={ticker} logoUrl={logoUrl} />
        <Column fill>
          <Text variant="figureStrong">{ticker}</Text>
          <Text variant="caption" color="textTertiary" numberOfLines={1}>
            {name}
          </Text>
        </Column>
        {isPaused ? (
          <Tag label="Paused" color="warning" />
        ) : (
          <Text variant="caption" color="textTertiary">
            {enabledCount > 0 ? `${enabledCount} on` : 'Off'}
          </Text>
        )}
      </Row>
      <Row gap="xs" align="stretch">
        {toggles.map(({ kind, isOn, isLocked }) => {
          const { title, shortTitle, icon } = ALERT_KIND_DETAILS[kind];
          const color = isOn ? 'primary' : 'textTertiary';
          return (
            <Touchable
              key={kind}
              role={isLocked ? 'button' : 'switch'}
              aria-checked={isLocked ? undefined : isOn}
              aria-label={`${title} for ${ticker}${isLocked ? '. Locked, requires Fourscore Plus' : ''}`}
              disabled={!isOnline}
              style={[styles.toggle, isOn && styles.enabledToggle]}
              onPress={() => {
                if (isLocked) return navigation.navigate('Paywall');
                playHaptic('toggle');
                setToggle(kind, !isOn);
              }}
            >
              <Icon icon={isLocked ? Lock : icon} size={18} color={color} />
              <Text
                variant="footnote"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.label}
              >
                {shortTitle}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { marginBottom: spacing.md, padding: spacing.md },
  toggle: {
    flex: 1,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: colors.surfaceRaised,
  },
  label: { letterSpacing: -0.3 },
  enabledToggle: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
