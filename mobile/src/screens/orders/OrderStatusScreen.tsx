import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function OrderStatusScreen() {
  return <Screen header={<Header title="OrderStatus" />}>{null}</Screen>;
}
