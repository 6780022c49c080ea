import { type RefObject, useRef, useState } from 'react';
import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { sizes } from '../../theme';
import type { SectionList, SectionName } from './sections';

type BlockName = SectionName | 'overview';

/** The offset at which the large price has scrolled under the header. */
const PRICE_BOTTOM_OFFSET = 80;
/** A section is selected once its top is this close to the sticky tabs. */
const ACTIVATION_DISTANCE = 72;

/** Connects the page's scroll offset with its collapsing header and its section tabs. */
export function useSectionScroll(scrollView: RefObject<ScrollView | null>, sections: SectionList) {
  const isMotionReduced = useReducedMotion();
  const [scrolledSection, setScrolledSection] = useState<SectionName>();
  const [isPriceHidden, setIsPriceHidden] = useState(false);
  const [viewportHeight, setViewportHeight] = useState(0);
  // Offsets are summed from heights, because a browser reports no layout for a block that only moves.
  const heights = useRef(new Map<BlockName, number>());

  /** The scroll offset that puts `section` directly under the sticky tabs. */
  function getOffset(section: SectionName): number {
    const blocks: BlockName[] = ['overview', ...sections.map(({ value }) => value)];
    return blocks
      .slice(0, blocks.indexOf(section))
      .reduce((offset, block) => offset + (heights.current.get(block) ?? 0), 0);
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { y } = nativeEvent.contentOffset;
    const reached = sections.filter(({ value }) => getOffset(value) <= y + ACTIVATION_DISTANCE);
    setScrolledSection(reached.at(-1)?.value);
    setIsPriceHidden(y > PRICE_BOTTOM_OFFSET);
  }

  return {
    activeSection: scrolledSection ?? sections[0].value,
    isPriceHidden,
    /** With this height the last section can reach the tabs, so that every tab can be selected. */
    lastSectionMinHeight: Math.max(0, viewportHeight - sizes.touchTarget),
    handleScroll,
    handleViewportLayout: (event: LayoutChangeEvent) =>
      setViewportHeight(event.nativeEvent.layout.height),
    createLayoutHandler: (block: BlockName) => (event: LayoutChangeEvent) =>
      void heights.current.set(block, event.nativeEvent.layout.height),
    scrollToSection: (section: SectionName) =>
      scrollView.current?.scrollTo({ y: getOffset(section), animated: !isMotionReduced }),
  };
}
