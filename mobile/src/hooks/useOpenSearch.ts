import { useNavigation } from '@react-navigation/native';

/** Returns a function that closes any pushed screens and selects the Search tab. */
export function useOpenSearch(): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate('Tabs', { screen: 'Search' }, { pop: true });
}
