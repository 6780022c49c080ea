import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { ScoreGauge } from '../../components/ScoreGauge';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { getScoreBand } from '../../format/score';

interface Props {
  score: number | null;
  message: string;
  children?: ReactNode;
}

const NARROW_WINDOW_WIDTH = 360;
const NARROW_GAUGE_SIZE = 108;

/** The gauge, beside its band's label and `message`. */
export function ScoreSummary({ score, message, children }: Props) {
  const { width } = useWindowDimensions();
  const band = score === null ? null : getScoreBand(score);
  return (
    <Row gap="lg">
      <ScoreGauge
        score={score}
        size={width < NARROW_WINDOW_WIDTH ? NARROW_GAUGE_SIZE : undefined}
      />
      <Column fill gap="xs">
        <Text variant="subheading" color={band?.color}>
          {band?.label ?? 'No score'}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {message}
        </Text>
        {children}
      </Column>
    </Row>
  );
}
