import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function OrderHistoryScreen() {
  return <Screen header={<Header title="OrderHistory" />}>{null}</Screen>;
}
