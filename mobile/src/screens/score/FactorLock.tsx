import { LockedContent, LockedTile } from '../../components/LockedContent';
import { Row } from '../../components/Stack';
import { FACTOR_TEXT, FACTORS } from './factorText';

const TILE_ROWS = [FACTORS.slice(0, 2), FACTORS.slice(2)];

export function FactorLock({ label }: { label: string }) {
  return (
    <LockedContent label={label}>
      {TILE_ROWS.map((factors) => (
        <Row key={factors[0]} gap="sm">
          {factors.map((factor) => (
            <LockedTile key={factor} label={FACTOR_TEXT[factor].label} />
          ))}
        </Row>
      ))}
    </LockedContent>
  );
}
