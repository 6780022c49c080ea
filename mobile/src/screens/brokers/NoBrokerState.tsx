import { useNavigation } from '@react-navigation/native';
import Landmark from 'lucide-react-native/icons/landmark';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Stack';
import { LinkingFacts } from './LinkingFacts';

export function NoBrokerState() {
  const navigation = useNavigation();
  return (
    <Column gap="lg">
      <Card>
        <EmptyState
          icon={Landmark}
          title="Link a broker."
          message="Trade with real money from your own brokerage account, and see its positions beside their scores."
          action={{ label: 'Choose a broker', onPress: () => navigation.navigate('LinkBroker') }}
        />
      </Card>
      <LinkingFacts />
    </Column>
  );
}
