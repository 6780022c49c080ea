import { useDeferredValue, useRef } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import type { CompanyDetail, CompanySummary } from '../../api/companies';
import { useInvalidate } from '../../api/refresh';
import { Screen } from '../../components/Screen';
import { SkeletonCard } from '../../components/Skeleton';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { spacing } from '../../theme';
import { ActionBar } from './ActionBar';
import { CompanyHeader } from './CompanyHeader';
import { Overview } from './Overview';
import { DELISTED_SECTIONS, SectionContent, SECTIONS } from './sections';
import { SourceNote } from './SourceNote';
import { useSectionScroll } from './useSectionScroll';

interface Props {
  company: CompanySummary;
  /** Undefined while only the tapped row's summary is known. */
  detail: CompanyDetail | undefined;
}

const TABS_CHILD_INDEX = 1;

export function CompanyPage({ company, detail }: Props) {
  // False on the first render, so that the price is painted before the chart and the sections.
  const hasPainted = useDeferredValue(true, false);
  const isDelisted = Boolean(detail?.delistedOn);
  const sections = isDelisted ? DELISTED_SECTIONS : SECTIONS;
  const scrollView = useRef<ScrollView>(null);
  const scroll = useSectionScroll(scrollView, sections);
  const refreshProps = usePullToRefresh(
    useInvalidate('companies', 'scores', 'targets', 'analysts', 'earnings', 'news', 'practice'),
  );

  return (
    <Screen
      testID="company-screen"
      header={
        <CompanyHeader
          company={company}
          isCollapsed={scroll.isPriceHidden}
          isDelisted={isDelisted}
        />
      }
      footer={!isDelisted && <ActionBar company={company} />}
      footerVariant="bar"
    >
      <ScrollView
        ref={scrollView}
        testID="company-scroll"
        stickyHeaderIndices={[TABS_CHILD_INDEX]}
        refreshControl={<RefreshControl {...refreshProps} />}
        scrollEventThrottle={32}
        onScroll={scroll.handleScroll}
        onLayout={scroll.handleViewportLayout}
      >
        <View testID="company-overview" onLayout={scroll.createLayoutHandler('overview')}>
          <Overview company={company} detail={detail} hasPainted={hasPainted} />
        </View>
        <View>
          <UnderlineTabs
            options={sections}
            value={scroll.activeSection}
            onChange={scroll.scrollToSection}
          />
        </View>
        {hasPainted ? (
          sections.map(({ value }, index) => (
            <View
              key={value}
              testID={`company-section-${value}`}
              onLayout={scroll.createLayoutHandler(value)}
              style={[
                styles.section,
                index === sections.length - 1 && { minHeight: scroll.lastSectionMinHeight },
              ]}
            >
              <SectionContent section={value} ticker={company.ticker} />
              {index === sections.length - 1 && <SourceNote />}
            </View>
          ))
        ) : (
          <View style={styles.section}>
            <SkeletonCard height={180} />
          </View>
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
