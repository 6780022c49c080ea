import { useNavigation } from '@react-navigation/native';

import { NewsSection } from './NewsSection';

export function CompanyNewsSection({ ticker }: { ticker: string }) {
  const navigation = useNavigation();
  return (
    <NewsSection
      title="News"
      filter={{ ticker }}
      emptyTitle={`No stories about ${ticker} yet`}
      onSeeAll={() => navigation.navigate('CompanyNews', { ticker })}
    />
  );
}
