import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function ArticleScreen() {
  return <Screen header={<Header title="Article" />}>{null}</Screen>;
}
