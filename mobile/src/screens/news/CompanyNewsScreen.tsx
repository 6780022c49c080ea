import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function CompanyNewsScreen() {
  return <Screen header={<Header title="CompanyNews" />}>{null}</Screen>;
}
