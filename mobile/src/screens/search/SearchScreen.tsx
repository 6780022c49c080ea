import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function SearchScreen() {
  return <Screen header={<TabHeader title="Search" />}>{null}</Screen>;
}
