import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';

import type { CompanySummary } from '../../api/companies';
import type { NewsItem } from '../../api/news';
import { ListCard } from '../../components/Card';
import { CompanyLogo } from '../../components/CompanyLogo';
import { Skeleton } from '../../components/Skeleton';
import { Column, Row } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatRelativeTime } from '../../format/date';
import { formatPercentChange, getChangeColor } from '../../format/number';
import { useNow } from '../../hooks/useNow';
import { createStyles, radius, sizes, spacing } from '../../theme';

interface Props {
  item: NewsItem;
  /** "plain" names no company, "tagged" adds a ticker, and "quoted" a logo and daily changes. */
  variant: 'plain' | 'tagged' | 'quoted';
}

/** The window width, in font-scaled points, that each quote needs to stay on one line. */
const WIDTH_PER_QUOTE = 130;
const LOGO_SIZE = 44;

export function NewsRow({ item, variant }: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { url, title, source, publishedAt, companies } = item;
  const age = formatRelativeTime(publishedAt, useNow());
  const { width, fontScale } = useWindowDimensions();
  const maxQuoteCount = Math.max(1, Math.floor(width / fontScale / WIDTH_PER_QUOTE));
  const [company] = companies;
  const hasQuotes = variant === 'quoted' && company !== undefined;
  return (
    <View>
      <Touchable
        role="link"
        aria-label={`${title}, ${source}, ${age}`}
        onPress={() => navigation.navigate('Article', { url, title, source })}
        style={[styles.story, hasQuotes && styles.storyAboveQuotes]}
      >
        <Column fill gap="xs">
          <Row>
            {variant === 'tagged' && company && (
              <View style={styles.tag}>
                <Tag variant="ticker" label={company.ticker} />
              </View>
            )}
            <Text variant="caption" color="textTertiary" numberOfLines={1} style={styles.source}>
              {source}
            </Text>
            <Text variant="caption" color="textTertiary">{`\u00a0· ${age}`}</Text>
          </Row>
          <Text variant="bodyStrong" numberOfLines={4}>
            {title}
          </Text>
        </Column>
        {hasQuotes && (
          <CompanyLogo ticker={company.ticker} logoUrl={company.logoUrl} size={LOGO_SIZE} />
        )}
      </Touchable>
      {hasQuotes && (
        <Row wrap style={styles.quotes}>
          {companies.slice(0, maxQuoteCount).map((quotedCompany) => (
            <QuoteChip key={quotedCompany.ticker} company={quotedCompany} />
          ))}
        </Row>
      )}
    </View>
  );
}

function QuoteChip({ company: { ticker, name, changePct } }: { company: CompanySummary }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const change = formatPercentChange(changePct);
  return (
    <Touchable
      aria-label={`${ticker}, ${name}, ${change}`}
      onPress={() => navigation.navigate('Company', { ticker })}
      style={styles.quoteTarget}
    >
      <Row gap="sm" style={styles.quote}>
        <Text variant="figureSmallStrong" color="textSecondary">
          {ticker}
        </Text>
        <Text variant="figureSmall" color={getChangeColor(changePct)}>
          {change}
        </Text>
      </Row>
    </Touchable>
  );
}

export function NewsSkeleton({ count }: { count: number }) {
  const styles = useStyles();
  return (
    <ListCard accessible aria-label="Loading" aria-busy>
      {Array.from({ length: count }, (_, index) => (
        <Column key={index} gap="sm" style={styles.skeleton}>
          <Skeleton width="40%" height={10} />
          <Skeleton />
          <Skeleton width={index % 2 ? '45%' : '70%'} />
        </Column>
      ))}
    </ListCard>
  );
}

const useStyles = createStyles((colors) => ({
  story: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  storyAboveQuotes: { paddingBottom: 0 },
  tag: { marginRight: spacing.sm },
  source: { flexShrink: 1 },
  quotes: { columnGap: spacing.sm, paddingBottom: spacing.xs },
  quoteTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  quote: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.sm,
    backgroundColor: colors.surfaceRaised,
  },
  skeleton: { paddingVertical: spacing.lg },
}));
