import { CompanyRow, type RowCompany } from '../../components/CompanyRow';
import {
  formatCount,
  formatMoney,
  formatPercentChange,
  getChangeColor,
  type Numeric,
} from '../../format/number';

interface Props {
  company: RowCompany;
  position: { qty: Numeric; marketValue: Numeric; gainPct: Numeric };
  onPress?: () => void;
}

/** A practice or live holding. */
export function PositionRow({ position: { qty, marketValue, gainPct }, ...rowProps }: Props) {
  return (
    <CompanyRow
      {...rowProps}
      subtitle={formatCount(qty, 'share')}
      value={formatMoney(marketValue)}
      detail={{ text: formatPercentChange(gainPct), color: getChangeColor(gainPct) }}
    />
  );
}
