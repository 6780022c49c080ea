import { useNavigation } from '@react-navigation/native';

import { NewsSection } from './NewsSection';

export function TopNewsSection() {
  const navigation = useNavigation();
  return (
    <NewsSection
      title="Top news"
      filter={{ scope: 'top' }}
      emptyTitle="No stories yet"
      onSeeAll={() => navigation.navigate('Tabs', { screen: 'News' })}
    />
  );
}
