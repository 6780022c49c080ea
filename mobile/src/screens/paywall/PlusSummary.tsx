import Bell from 'lucide-react-native/icons/bell';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Layers from 'lucide-react-native/icons/layers';
import { StyleSheet } from 'react-native';

import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Glow, Mark } from '../../components/Mark';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';

const BENEFITS = [
  {
    icon: Layers,
    title: 'The full factor breakdown',
    subtitle: 'Every measure, beside its sector',
  },
  { icon: Crosshair, title: 'Smart targets', subtitle: 'A 50-day forecast with its likely range' },
  { icon: Bell, title: 'Unlimited alerts', subtitle: 'Free accounts get five companies' },
];

export function PlusHero({ tagline }: { tagline: string }) {
  return (
    <Column align="center" gap="xs" style={styles.hero}>
      <Glow />
      <Mark size={54} />
      <Text role="heading" variant="title" align="center" style={styles.title}>
        Fourscore Plus
      </Text>
      <Text color="textSecondary" align="center">
        {tagline}
      </Text>
    </Column>
  );
}

export function PlusBenefits() {
  return (
    <ListCard>
      {BENEFITS.map((benefit) => (
        <ListRow key={benefit.title} {...benefit} />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  hero: { paddingVertical: spacing.xs },
  title: { marginTop: spacing.sm },
});
