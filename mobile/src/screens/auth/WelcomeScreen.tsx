import ChartLine from 'lucide-react-native/icons/chart-line';
import Gauge from 'lucide-react-native/icons/gauge';
import Wallet from 'lucide-react-native/icons/wallet';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useSession } from '../../api/SessionProvider';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/Icon';
import { Wordmark } from '../../components/Mark';
import { Notice } from '../../components/Notice';
import { ScrollScreen } from '../../components/Screen';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { AuthScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { ScoreIllustration } from './ScoreIllustration';

/** The font-scaled window height below which the content scrolls under the footer. */
const MIN_FITTING_HEIGHT = 700;

const VALUE_POINTS = [
  {
    icon: Gauge,
    title: 'One score from 0 to 100',
    detail: 'Quality, value, growth and momentum, every day.',
  },
  {
    icon: ChartLine,
    title: 'A record you can check',
    detail: 'Five years of results for every score band.',
  },
  {
    icon: Wallet,
    title: 'Practise with $100,000',
    detail: 'Try your ideas before you risk real money.',
  },
];

export function WelcomeScreen({ navigation }: AuthScreenProps<'Welcome'>) {
  const { hasExpired } = useSession();
  const { height, fontScale } = useWindowDimensions();
  return (
    <ScrollScreen
      contentStyle={styles.content}
      footerVariant={height / fontScale < MIN_FITTING_HEIGHT ? 'bar' : 'plain'}
      footer={
        <>
          {hasExpired && <Notice message="Your session has ended. Please sign in again." />}
          <Button label="Sign up or sign in" onPress={() => navigation.navigate('Email')} />
          <Text variant="footnote" color="textTertiary" align="center">
            Scores are research, not investment advice.
          </Text>
        </>
      }
    >
      <Wordmark />
      <ScoreIllustration />
      <Text role="heading" variant="hero">
        {'Know a stock\nat a glance.'}
      </Text>
      <Column gap="md" style={styles.points}>
        {VALUE_POINTS.map(({ icon, title, detail }) => (
          <Row key={title} gap="md">
            <IconTile icon={icon} />
            <Column fill>
              <Text variant="bodyStrong">{title}</Text>
              <Text variant="bodySmall" color="textTertiary">
                {detail}
              </Text>
            </Column>
          </Row>
        ))}
      </Column>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.md },
  points: { paddingBottom: spacing.lg },
});
