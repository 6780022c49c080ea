import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type CompanyDetail, useCompanyQuery } from '../../api/companies';
import { Card, Divider } from '../../components/Card';
import { KeyValueRow } from '../../components/KeyValueRow';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Section } from '../../components/Section';
import { Row } from '../../components/Stack';
import { Stat } from '../../components/StatTile';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import {
  formatCompactMoney,
  formatMoney,
  formatNumber,
  formatPrice,
  MISSING_VALUE,
} from '../../format/number';
import { sizes, spacing } from '../../theme';

const EXCERPT_LENGTH = 110;
/** A description is shortened only when that hides at least this many characters. */
const MIN_HIDDEN_LENGTH = 20;
const WHOLE_DOLLAR_PRICE = 100;

export function AboutSection({ ticker }: { ticker: string }) {
  const query = useCompanyQuery(ticker);
  return (
    <Section title="About">
      <QueryBoundary query={query}>{(company) => <AboutCard company={company} />}</QueryBoundary>
    </Section>
  );
}

function AboutCard({ company }: { company: CompanyDetail }) {
  const { marketCap, priceEarningsRatio, description, sector, industry, previousClose } = company;
  return (
    <Card gap="md" style={styles.card}>
      <Row justify="space-between" gap="md" wrap>
        <Stat
          label="Market cap"
          value={formatCompactMoney(marketCap, marketCap && marketCap >= 1e12 ? 2 : 1)}
        />
        <Stat label="P/E" value={formatNumber(priceEarningsRatio, { digits: 1 })} />
        <Stat label="52-week range" value={formatYearRange(company)} />
      </Row>
      {description ? <Description text={description} /> : null}
      <View>
        <Divider />
        <KeyValueRow label="Sector" value={sector ?? MISSING_VALUE} valueVariant="body" />
        <Divider />
        <KeyValueRow label="Industry" value={industry ?? MISSING_VALUE} valueVariant="body" />
        <Divider />
        <KeyValueRow label="Previous close" value={formatPrice(previousClose)} />
      </View>
    </Card>
  );
}

function Description({ text }: { text: string }) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (text.length < EXCERPT_LENGTH + MIN_HIDDEN_LENGTH)
    return <Text color="textSecondary">{text}</Text>;

  const excerpt = text.slice(0, EXCERPT_LENGTH).replace(/[\s,.;:]+\S*$/, '');
  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={styles.description}
    >
      <Text color="textSecondary">
        {isExpanded ? text : `${excerpt}…`}{' '}
        <Text variant="bodyStrong" color="primary">
          {isExpanded ? 'Less' : 'More'}
        </Text>
      </Text>
    </Touchable>
  );
}

function formatYearRange({ yearLow, yearHigh }: CompanyDetail): string {
  if (yearLow === null || yearHigh === null) return MISSING_VALUE;
  const digits = yearHigh >= WHOLE_DOLLAR_PRICE ? 0 : 2;
  return `${formatMoney(yearLow, { digits })}–${formatMoney(yearHigh, { digits })}`;
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  description: { minHeight: sizes.touchTarget },
});
