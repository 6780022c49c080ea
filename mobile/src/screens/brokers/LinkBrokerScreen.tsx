import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function LinkBrokerScreen() {
  return <Screen header={<Header title="LinkBroker" />}>{null}</Screen>;
}
