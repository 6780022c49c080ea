import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function ComposeScreen() {
  return <Screen header={<Header title="Compose" />}>{null}</Screen>;
}
