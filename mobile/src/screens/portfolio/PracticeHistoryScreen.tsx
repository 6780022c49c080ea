import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function PracticeHistoryScreen() {
  return <Screen header={<Header title="PracticeHistory" />}>{null}</Screen>;
}
