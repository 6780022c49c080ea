import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet } from 'react-native';

import { useInvalidate } from '../../api/refresh';
import { IconButton } from '../../components/IconButton';
import { Wordmark } from '../../components/Mark';
import { ScrollScreen } from '../../components/Screen';
import { Row } from '../../components/Stack';
import type { TabScreenProps } from '../../navigation/routes';
import { sizes, spacing } from '../../theme';
import { AlertsButton } from '../alerts/AlertsButton';
import { ReportingSoonSection } from '../earnings/ReportingSoonSection';
import { TopNewsSection } from '../news/TopNewsSection';
import { TrackRecordCard } from '../track-record/TrackRecordCard';
import { FavoritesSection } from './FavoritesSection';
import { MarketStatusPill, SimulatedDataLabel } from './MarketStatus';

export function HomeScreen({ navigation }: TabScreenProps<'Home'>) {
  const refreshSections = useInvalidate(
    'favorites',
    'market',
    'stats',
    'earnings',
    'news',
    'alerts',
  );
  return (
    <ScrollScreen
      onRefresh={refreshSections}
      header={
        <Row justify="space-between" style={styles.header}>
          <Wordmark />
          <Row>
            <MarketStatusPill />
            <AlertsButton />
            <IconButton
              icon={Settings}
              label="Settings"
              onPress={() => navigation.navigate('Settings')}
            />
          </Row>
        </Row>
      }
    >
      <SimulatedDataLabel />
      <FavoritesSection />
      <TrackRecordCard />
      <ReportingSoonSection />
      <TopNewsSection />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget + spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
});
