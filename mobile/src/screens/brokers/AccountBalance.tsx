import Big from 'big.js';

import type { Connection, LiveAccount } from '../../api/connections';
import { Column, Row } from '../../components/Stack';
import { StatTile } from '../../components/StatTile';
import { Text } from '../../components/Text';
import { formatCurrency, formatMoney, getChangeColor } from '../../format/number';
import { RealMoneyTag } from '../orders/TicketFrame';
import { describeConnection } from './connectionText';

interface Props {
  connection: Connection;
  account: LiveAccount;
}

export function AccountBalance({ connection, account }: Props) {
  const { totalValue, convertedTotal, cash, buyingPower, positions } = account;
  const gain = positions.reduce((sum, position) => sum.plus(position.gain), new Big(0)).toFixed();
  return (
    <>
      <Column>
        <Row justify="space-between" gap="sm">
          <Column fill>
            <Text variant="caption" color="textTertiary" numberOfLines={1}>
              {describeConnection(connection)}
            </Text>
          </Column>
          <RealMoneyTag />
        </Row>
        <Text variant="figureHero" numberOfLines={1} adjustsFontSizeToFit>
          {formatMoney(totalValue)}
        </Text>
        {positions.length > 0 && (
          <Text variant="bodySmall" color="textTertiary">
            <Text variant="figureSmallStrong" color={getChangeColor(gain)}>
              {formatMoney(gain, { signed: true })}
            </Text>
            {' on open positions'}
          </Text>
        )}
        {convertedTotal && (
          <Text variant="figureSmall" color="textTertiary">
            {`≈ ${formatCurrency(convertedTotal.amount, convertedTotal.currency)}`}
          </Text>
        )}
      </Column>
      <Row gap="sm">
        <StatTile label="Cash" value={formatMoney(cash)} valueVariant="figureStrong" />
        <StatTile
          label="Buying power"
          value={formatMoney(buyingPower)}
          valueVariant="figureStrong"
        />
      </Row>
    </>
  );
}
