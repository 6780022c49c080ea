import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function HomeScreen() {
  return <Screen header={<TabHeader title="Home" />}>{null}</Screen>;
}
