import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function CompanyScreen() {
  return <Screen header={<Header title="Company" />}>{null}</Screen>;
}
