import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function TimelineScreen() {
  return <Screen header={<TabHeader title="Timeline" />}>{null}</Screen>;
}
