import Newspaper from 'lucide-react-native/icons/newspaper';

import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { NewsList } from './NewsList';

export function CompanyNewsScreen({ route, navigation }: ScreenProps<'CompanyNews'>) {
  const { ticker } = route.params;
  return (
    <Screen testID="company-news-screen" header={<Header title={`${ticker} news`} />}>
      <NewsList
        key={ticker}
        filter={{ ticker }}
        empty={
          <EmptyState
            icon={Newspaper}
            title={`No stories about ${ticker} yet`}
            action={{
              label: 'Show all news',
              onPress: () => navigation.popTo('Tabs', { screen: 'News' }),
            }}
          />
        }
      />
    </Screen>
  );
}
