import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Equal from 'lucide-react-native/icons/equal';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';

import type { AnalystAction } from '../../api/analysts';
import { IconTile } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatPercentChange, getChangeColor } from '../../format/number';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../theme';
import { describeAction, describeRecord, formatActionDate, formatTarget } from './analystText';

const ACTION_ICONS = {
  upgrade: { icon: ArrowUpRight, color: 'positive' },
  downgrade: { icon: ArrowDownRight, color: 'negative' },
  initiate: { icon: Plus, color: 'primary' },
  maintain: { icon: Equal, color: 'textTertiary' },
} as const;

interface Props {
  action: AnalystAction;
  /** Adds the icon, the size of the change and the firm's record. */
  isDetailed?: boolean;
}

export function ActionRow({ action, isDetailed = false }: Props) {
  const isNarrow = useIsNarrowWindow();
  const date = formatActionDate(action.date, useNow());
  const { firm, firmRecord } = action;
  const targets = listTargets(action);
  const record = isDetailed ? firmRecord : null;
  const spokenParts = [
    firm,
    describeAction(action),
    date,
    targets.length > 0 && `target ${targets.join(' to ')}`,
    record && describeRecord(record),
  ];
  return (
    <Row
      accessible
      aria-label={spokenParts.filter(Boolean).join(', ')}
      align="flex-start"
      gap="md"
      style={styles.row}
    >
      {isDetailed && !isNarrow && <IconTile size={32} {...ACTION_ICONS[action.action]} />}
      <Column fill gap="xs">
        <Row gap="sm" align={isDetailed ? 'flex-start' : 'center'}>
          <Column fill>
            <Text variant="label">{firm}</Text>
            <Text variant="caption" color="textTertiary">
              {describeAction(action)} · {date.replaceAll(' ', '\u00a0')}
            </Text>
          </Column>
          <Column align="flex-end" style={styles.targets}>
            <Text variant="figureSmall" color={targets.length > 0 ? 'textPrimary' : 'textTertiary'}>
              {targets.join(' → ') || 'No target'}
              {isDetailed && action.isAdjusted ? '*' : ''}
            </Text>
            {isDetailed && <TargetChange action={action} />}
          </Column>
        </Row>
        {record && (
          <Row gap="sm">
            <ProgressBar fraction={record.reachedPct / 100} height={4} style={styles.recordBar} />
            <Text variant="footnote" color="textTertiary" style={styles.recordText}>
              {describeRecord(record)}
            </Text>
          </Row>
        )}
      </Column>
    </Row>
  );
}

/** The previous and the new target, or only the new one when it did not change. */
function listTargets({ previousTargetPrice, targetPrice }: AnalystAction): string[] {
  if (targetPrice === null) return [];
  return [...new Set([previousTargetPrice ?? targetPrice, targetPrice].map(formatTarget))];
}

function TargetChange({ action: { previousTargetPrice, targetPrice } }: Props) {
  if (!previousTargetPrice || !targetPrice) return null;
  const changePct = 100 * (targetPrice / previousTargetPrice - 1);
  return (
    <Text variant="figureTiny" color={getChangeColor(changePct)}>
      {changePct === 0 ? 'Unchanged' : formatPercentChange(changePct, 1)}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  targets: { gap: 2, paddingTop: 1 },
  recordBar: { width: 36 },
  recordText: { flexShrink: 1 },
});
