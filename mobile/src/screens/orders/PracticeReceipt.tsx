import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';

import type { PracticeTrade } from '../../api/practice';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { KeyValueRow } from '../../components/KeyValueRow';
import { Column } from '../../components/Stack';
import { formatDate } from '../../format/date';
import { formatCount, formatMoney } from '../../format/number';
import type { Funds } from './orderRules';
import { formatExactMoney } from './orderText';
import { OutcomeHeader } from './OutcomeHeader';
import { TicketFrame } from './TicketFrame';

interface Props {
  trade: PracticeTrade;
  /** The account after the trade; undefined if it could not be reloaded. */
  funds: Funds | undefined;
}

export function PracticeReceipt({ trade, funds }: Props) {
  const navigation = useNavigation();
  const isBuy = trade.side === 'buy';

  function openPortfolio() {
    navigation.navigate(
      'Tabs',
      { screen: 'Portfolio', params: { mode: 'practice' } },
      { pop: true },
    );
  }

  const footer = (
    <>
      <Button label="Done" onPress={() => navigation.goBack()} />
      <Button label="View portfolio" variant="secondary" onPress={openPortfolio} />
    </>
  );
  return (
    <TicketFrame mode="practice" footer={footer}>
      <Column fill justify="center" gap="lg">
        <OutcomeHeader
          icon={Check}
          color="positive"
          title={`${isBuy ? 'Bought' : 'Sold'} ${formatCount(trade.qty, 'share')}`}
          message={`${trade.ticker}, in your practice account.\nNo real money moved.`}
        />
        <ListCard>
          <KeyValueRow label="Price" value={formatExactMoney(trade.price)} />
          <KeyValueRow
            label={isBuy ? 'Total cost' : 'Total proceeds'}
            value={formatExactMoney(trade.amount)}
            valueVariant="figureStrong"
          />
          <KeyValueRow label="Cash now" value={formatMoney(funds?.cash)} />
          <KeyValueRow label="Filled" value={formatDate(trade.executedAt, 'dateTime')} />
        </ListCard>
      </Column>
    </TicketFrame>
  );
}
