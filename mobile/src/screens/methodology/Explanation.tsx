import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { createStyles, radius, spacing } from '../../theme';

export interface Explanation {
  title: string;
  text: string;
}

/** A card's conclusion, and one sentence that supports it. */
export function Lead({ title, text }: Explanation) {
  return (
    <Column gap="xs">
      <Text variant="subheading">{title}</Text>
      <Text variant="bodySmall" color="textSecondary">
        {text}
      </Text>
    </Column>
  );
}

/** Numbered steps, joined by a vertical line. */
export function StepsCard({ steps }: { steps: readonly Explanation[] }) {
  const styles = useStyles();
  return (
    <Card>
      {steps.map(({ title, text }, index) => {
        const isLast = index === steps.length - 1;
        return (
          <Row key={title} accessible align="stretch" gap="md">
            <Column align="center">
              <View style={styles.number}>
                <Text variant="figureSmallStrong" color="primary" allowFontScaling={false}>
                  {index + 1}
                </Text>
              </View>
              {!isLast && <View style={styles.connector} />}
            </Column>
            <Column fill style={[styles.step, !isLast && styles.stepSpacing]}>
              <Text variant="bodyStrong">{title}</Text>
              <Text variant="bodySmall" color="textTertiary">
                {text}
              </Text>
            </Column>
          </Row>
        );
      })}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  number: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primaryContainer,
  },
  connector: {
    flex: 1,
    width: 1,
    marginVertical: spacing.xs,
    backgroundColor: colors.borderStrong,
  },
  step: { paddingTop: 3, gap: 2 },
  stepSpacing: { paddingBottom: spacing.lg },
}));
