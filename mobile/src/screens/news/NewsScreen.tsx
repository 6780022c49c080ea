import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function NewsScreen() {
  return <Screen header={<TabHeader title="News" />}>{null}</Screen>;
}
