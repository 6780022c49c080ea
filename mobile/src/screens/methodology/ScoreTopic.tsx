import Gem from 'lucide-react-native/icons/gem';
import Sprout from 'lucide-react-native/icons/sprout';
import PriceTag from 'lucide-react-native/icons/tag';
import Zap from 'lucide-react-native/icons/zap';
import { View } from 'react-native';

import { Card, ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Column, Row } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { SCORE_BANDS } from '../../format/score';
import { createStyles, radius, useTheme } from '../../theme';
import { Lead } from './Explanation';

const FACTORS = [
  {
    icon: Gem,
    title: 'Quality',
    subtitle: 'Is it a sound business? Profit, margins, cash and debt.',
  },
  { icon: PriceTag, title: 'Value', subtitle: 'Is it cheap for what it earns, sells and owns?' },
  {
    icon: Sprout,
    title: 'Growth',
    subtitle: 'Are sales, profit and cash rising over one and three years?',
  },
  {
    icon: Zap,
    title: 'Momentum',
    subtitle: 'Has the stock done well over the last 6 and 12 months?',
  },
];
const MARKET_CONDITIONS = [
  'Market trend',
  'Volatility',
  'How many stocks are rising',
  'Each factor’s recent results',
];
// One bar per percentage point from 10 to 40. The three labelled ones are opaque.
const WEIGHT_TICKS = Array.from({ length: 31 }, (_, index) => 10 + index);

export function ScoreTopic() {
  return (
    <>
      <Card gap="lg">
        <Lead
          title="One number, from 0 to 100"
          text="It is a ranking. A company that scores 86 ranks above 86% of the companies we score. We work it out after every close and never rewrite a past day."
        />
        <BandScale />
      </Card>
      <Section title="Four factors">
        <ListCard>
          {FACTORS.map((factor) => (
            <ListRow key={factor.title} {...factor} />
          ))}
        </ListCard>
        <Text variant="caption" color="textTertiary">
          Quality, Value and Growth compare a company with its own sector, and Momentum with the
          whole market. A missing figure is left out, never counted as zero.
        </Text>
      </Section>
      <Section title="Weights">
        <Card gap="lg">
          <Lead
            title="The mix follows the market"
            text="A model learns which factors did well in conditions like today’s, and leans towards them slowly. No factor can take over or drop out."
          />
          <WeightRange />
          <Column gap="sm">
            <Text variant="caption" color="textTertiary">
              What the model looks at
            </Text>
            <Row wrap gap="sm">
              {MARKET_CONDITIONS.map((condition) => (
                <Tag key={condition} label={condition} />
              ))}
            </Row>
          </Column>
        </Card>
      </Section>
    </>
  );
}

function BandScale() {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Row align="flex-start" gap="xs">
      {SCORE_BANDS.map(({ min, max, label, color }) => (
        <Column key={label} accessible aria-label={`${min} to ${max}: ${label}`} fill gap="xs">
          <View style={[styles.bar, { backgroundColor: colors[color] }]} />
          <Text variant="figureTiny" align="center" maxFontSizeMultiplier={1.1}>
            {min}–{max}
          </Text>
          <Text variant="footnote" color="textTertiary" align="center" maxFontSizeMultiplier={1.1}>
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

function WeightRange() {
  const styles = useStyles();
  return (
    <Column
      accessible
      role="img"
      aria-label="Each factor counts for between 10% and 40% of the score. An equal share is 25%."
      gap="sm"
    >
      <Row align="flex-end" justify="space-between">
        {WEIGHT_TICKS.map((weight) => (
          <View
            key={weight}
            style={[styles.weightTick, { height: weight, opacity: weight % 15 === 10 ? 1 : 0.3 }]}
          />
        ))}
      </Row>
      <Row justify="space-between">
        <WeightLabel value="10%" label="At least" align="flex-start" />
        <WeightLabel value="25%" label="Equal share" align="center" />
        <WeightLabel value="40%" label="At most" align="flex-end" />
      </Row>
    </Column>
  );
}

function WeightLabel({
  value,
  label,
  align,
}: {
  value: string;
  label: string;
  align: 'flex-start' | 'center' | 'flex-end';
}) {
  return (
    <Column fill align={align}>
      <Text variant="figureStrong">{value}</Text>
      <Text variant="footnote" color="textTertiary">
        {label}
      </Text>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { height: 8, borderRadius: radius.pill },
  weightTick: { width: 5, borderRadius: 2, backgroundColor: colors.primary },
}));
