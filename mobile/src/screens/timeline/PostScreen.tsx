import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function PostScreen() {
  return <Screen header={<Header title="Post" />}>{null}</Screen>;
}
