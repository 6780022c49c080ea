import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const PAGE_TITLE_HEIGHT = 40;

/** `headerTitle` is `title` once the screen's PageTitle has scrolled under the Header. */
export function useCollapsedTitle(title: string) {
  const [isCollapsed, setIsCollapsed] = useState(false);
  return {
    headerTitle: isCollapsed ? title : undefined,
    onScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
      setIsCollapsed(nativeEvent.contentOffset.y > PAGE_TITLE_HEIGHT),
  };
}
