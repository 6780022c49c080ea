import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { createPressGesture } from '../../components/charts/pressGesture';
import { useElementWidth } from '../../hooks/useElementWidth';
import { useTheme } from '../../theme';
import { CONE_HEIGHT, type ConeValues, layOutCone, MARKER_RADIUS } from './coneLayout';

interface Props {
  values: ConeValues;
  /** The screen reader's text. */
  summary: string;
  /** The index into `values.closes` under a press. An index past the end selects the target. */
  selectedIndex: number | null;
  onSelect: (index: number | null) => void;
}

/** Recent closes, the expected path and its 80% range. */
export function ConeChart({ values, summary, selectedIndex, onSelect }: Props) {
  const { colors } = useTheme();
  const [width, handleLayout] = useElementWidth();
  const layout = useMemo(() => layOutCone(values, width), [values, width]);
  const { base, target } = layout;
  const selected = selectedIndex === null ? null : layout.getPoint(selectedIndex);

  const pressGesture = createPressGesture((x) =>
    onSelect(x === null ? null : layout.findIndex(x)),
  ).withTestId('cone-press');

  return (
    <GestureDetector gesture={pressGesture} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={summary}
        collapsable={false}
        onLayout={handleLayout}
        style={styles.chart}
      >
        {width > 0 && (
          <Svg width={width} height={CONE_HEIGHT}>
            <Path d={layout.rangePath} fill={colors.primary} fillOpacity={0.16} />
            <Path
              d={layout.historyPath}
              stroke={colors.textSecondary}
              strokeWidth={1.5}
              strokeLinejoin="round"
              fill="none"
            />
            <Line
              x1={base.x}
              y1={base.y}
              x2={target.x}
              y2={target.y}
              stroke={colors.primary}
              strokeWidth={1.75}
              strokeDasharray={[4, 4]}
            />
            <Circle cx={target.x} cy={target.y} r={MARKER_RADIUS} fill={colors.primary} />
            {selected && (
              <>
                <Line
                  x1={selected.x}
                  x2={selected.x}
                  y1={0}
                  y2={CONE_HEIGHT}
                  stroke={colors.borderStrong}
                />
                <Circle
                  cx={selected.x}
                  cy={selected.y}
                  r={MARKER_RADIUS}
                  fill={colors.textPrimary}
                />
              </>
            )}
          </Svg>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ chart: { height: CONE_HEIGHT } });
