import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function BlockedAuthorsScreen() {
  return <Screen header={<Header title="BlockedAuthors" />}>{null}</Screen>;
}
