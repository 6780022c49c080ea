import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';

import type { PracticeEntry } from '../../api/practice';
import { CompanyLogo } from '../../components/CompanyLogo';
import { ListRow } from '../../components/ListRow';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatDate } from '../../format/date';
import { formatCount, formatMoney, formatPrice, formatQuantity } from '../../format/number';
import { formatExactMoney } from '../orders/orderText';

function describeEntry({ kind, company, qty, price, qtyChange }: PracticeEntry) {
  const { ticker } = company;
  const shares = formatCount(qty, 'share');
  const pricedShares = `${shares} at ${formatPrice(price)}`;
  switch (kind) {
    case 'buy':
      return { title: `Bought ${ticker}`, subtitle: pricedShares };
    case 'sell':
      return { title: `Sold ${ticker}`, subtitle: pricedShares };
    case 'dividend': {
      const amountPerShare = formatExactMoney(price && new Big(price).toFixed());
      return { title: `${ticker} dividend`, subtitle: `${shares} at ${amountPerShare}` };
    }
    case 'spinoff':
      return { title: `${ticker} spin-off, paid in cash`, subtitle: pricedShares };
    case 'delisting':
      return { title: `${ticker} delisted`, subtitle: pricedShares };
    case 'split': {
      const newQty = formatQuantity(new Big(qty).plus(qtyChange).toFixed());
      return { title: `${ticker} split`, subtitle: `${shares} became ${newQty}` };
    }
  }
}

export function HistoryRow({ entry }: { entry: PracticeEntry }) {
  const navigation = useNavigation();
  const { company, kind, cashChange } = entry;
  const cashSign = Math.sign(Number(cashChange));
  const isTrade = kind === 'buy' || kind === 'sell';
  return (
    <ListRow
      {...describeEntry(entry)}
      leading={<CompanyLogo ticker={company.ticker} logoUrl={company.logoUrl} />}
      onPress={() => navigation.navigate('Company', { ticker: company.ticker })}
      trailing={
        <Column align="flex-end">
          <Text variant="figureStrong" color={cashSign > 0 ? 'positive' : 'textPrimary'}>
            {formatMoney(cashSign === 0 ? null : cashChange, { signed: true })}
          </Text>
          <Text variant="figureTiny" color="textTertiary">
            {formatDate(isTrade ? entry.executedAt : entry.session, 'long')}
          </Text>
        </Column>
      }
    />
  );
}
