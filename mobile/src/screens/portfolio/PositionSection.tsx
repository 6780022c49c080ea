import { usePracticeQuery } from '../../api/practice';
import { Card, Divider } from '../../components/Card';
import { Section } from '../../components/Section';
import { Row } from '../../components/Stack';
import { Stat } from '../../components/StatTile';
import { Text } from '../../components/Text';
import { formatMoney, formatPrice, formatQuantity, getChangeColor } from '../../format/number';
import { formatGain } from './formatGain';

/** The user's practice position in one company. Renders nothing without one. */
export function PositionSection({ ticker }: { ticker: string }) {
  const { data } = usePracticeQuery();
  const position = data?.positions.find(({ company }) => company.ticker === ticker);
  if (!position) return null;
  return (
    <Section title="Your practice position">
      <Card gap="md">
        <Row justify="space-between" gap="sm">
          <Stat label="Shares" value={formatQuantity(position.qty)} />
          <Stat label="Average cost" value={formatPrice(position.averageCost)} />
          <Stat label="Value" value={formatMoney(position.marketValue)} />
        </Row>
        <Divider />
        <Row justify="space-between" gap="sm" wrap>
          <Text color="textSecondary">{Number(position.gain) < 0 ? 'Loss' : 'Gain'}</Text>
          <Text variant="figureStrong" color={getChangeColor(position.gain)}>
            {formatGain(position.gain, position.gainPct)}
          </Text>
        </Row>
      </Card>
    </Section>
  );
}
