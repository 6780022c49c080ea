import type { ReactNode } from 'react';

import { ScoreGauge } from '../../components/ScoreGauge';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { getScoreBand } from '../../format/score';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';

interface Props {
  score: number | null;
  message: string;
  children?: ReactNode;
}

const NARROW_GAUGE_SIZE = 108;

/** The gauge, beside its band's label and `message`. */
export function ScoreSummary({ score, message, children }: Props) {
  const isNarrow = useIsNarrowWindow();
  const band = score === null ? null : getScoreBand(score);
  return (
    <Row gap="lg">
      <ScoreGauge score={score} size={isNarrow ? NARROW_GAUGE_SIZE : undefined} />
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
