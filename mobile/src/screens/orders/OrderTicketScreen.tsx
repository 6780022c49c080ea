import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function OrderTicketScreen() {
  return <Screen header={<Header title="OrderTicket" />}>{null}</Screen>;
}
