import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function AnalystsScreen() {
  return <Screen header={<Header title="Analysts" />}>{null}</Screen>;
}
