import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function AlertsScreen() {
  return <Screen header={<Header title="Alerts" />}>{null}</Screen>;
}
