import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function EarningsScreen() {
  return <Screen header={<Header title="Earnings" />}>{null}</Screen>;
}
