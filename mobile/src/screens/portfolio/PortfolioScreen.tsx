import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { type Option, SegmentedControl } from '../../components/SegmentedControl';
import type { TabScreenProps, TradingMode } from '../../navigation/routes';
import { LivePortfolio } from '../brokers/LivePortfolio';
import { PracticePortfolio } from './PracticePortfolio';

const MODE_OPTIONS: Option<TradingMode>[] = [
  { value: 'practice', label: 'Practice' },
  { value: 'live', label: 'Live' },
];

export function PortfolioScreen({ route, navigation }: TabScreenProps<'Portfolio'>) {
  const mode = route.params?.mode === 'live' ? 'live' : 'practice';
  const modeSwitch = (
    <SegmentedControl
      options={MODE_OPTIONS}
      value={mode}
      onChange={(nextMode) => navigation.setParams({ mode: nextMode })}
    />
  );
  return (
    <Screen header={<TabHeader title="Portfolio" actions={modeSwitch} />}>
      {mode === 'live' ? <LivePortfolio /> : <PracticePortfolio />}
    </Screen>
  );
}
