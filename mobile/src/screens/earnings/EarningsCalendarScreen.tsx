import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function EarningsCalendarScreen() {
  return <Screen header={<Header title="EarningsCalendar" />}>{null}</Screen>;
}
