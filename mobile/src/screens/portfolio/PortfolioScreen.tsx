import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function PortfolioScreen() {
  return <Screen header={<TabHeader title="Portfolio" />}>{null}</Screen>;
}
