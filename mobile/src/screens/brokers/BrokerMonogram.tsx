import { CompanyLogo } from '../../components/CompanyLogo';

export function BrokerMonogram({ name }: { name: string }) {
  const initials = name.split(' ').map((word) => word.charAt(0));
  return <CompanyLogo ticker={initials.join('').toUpperCase()} />;
}
