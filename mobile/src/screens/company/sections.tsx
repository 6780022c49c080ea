import { type ComponentType, memo } from 'react';

import type { Option } from '../../components/SegmentedControl';
import { Column } from '../../components/Stack';
import { AnalystsSection } from '../analysts/AnalystsSection';
import { EarningsSection } from '../earnings/EarningsSection';
import { CompanyNewsSection } from '../news/CompanyNewsSection';
import { PositionSection } from '../portfolio/PositionSection';
import { ScoreSection } from '../score/ScoreSection';
import { TargetSection } from '../target/TargetSection';
import { AboutSection } from './AboutSection';

/** The position has no tab, and follows the score so that the score is on the first screen. */
function ScoreAndPosition({ ticker }: { ticker: string }) {
  return (
    <Column gap="lg">
      <ScoreSection ticker={ticker} />
      <PositionSection ticker={ticker} />
    </Column>
  );
}

const COMPONENTS = {
  score: ScoreAndPosition,
  target: TargetSection,
  analysts: AnalystsSection,
  earnings: EarningsSection,
  about: AboutSection,
  news: CompanyNewsSection,
} satisfies Record<string, ComponentType<{ ticker: string }>>;

export type SectionName = keyof typeof COMPONENTS;
export type SectionList = readonly [Option<SectionName>, ...Option<SectionName>[]];

/** A delisted company has no score, target or forecasts. */
export const DELISTED_SECTIONS: SectionList = [
  { value: 'about', label: 'About' },
  { value: 'news', label: 'News' },
];

export const SECTIONS: SectionList = [
  { value: 'score', label: 'Score' },
  { value: 'target', label: 'Target' },
  { value: 'analysts', label: 'Analysts' },
  { value: 'earnings', label: 'Earnings' },
  ...DELISTED_SECTIONS,
];

interface Props {
  section: SectionName;
  ticker: string;
}

/** Memoized, because the page renders again whenever a scroll changes the selected tab. */
export const SectionContent = memo(function SectionContent({ section, ticker }: Props) {
  const Component = COMPONENTS[section];
  return <Component ticker={ticker} />;
});
