import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function BrokerAuthorizationScreen() {
  return <Screen header={<Header title="BrokerAuthorization" />}>{null}</Screen>;
}
