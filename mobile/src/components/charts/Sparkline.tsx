import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getChangeColor } from '../../format/number';
import { type ColorName, useTheme } from '../../theme';

interface Props {
  values: readonly number[];
  width?: number;
  height?: number;
  /** Defaults to the color of the change from the first value to the last. */
  color?: ColorName;
}

export function Sparkline({ values, width = 52, height = 24, color }: Props) {
  const { colors } = useTheme();
  const x = scaleLinear([0, values.length - 1], [1, width - 1]);
  const y = scaleLinear([Math.min(...values), Math.max(...values)], [height - 1, 1]);
  const path = line<number>((_, index) => x(index), y)(values);
  const stroke = colors[color ?? getChangeColor((values.at(-1) ?? 0) - (values[0] ?? 0))];
  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        {path ? (
          <Path d={path} stroke={stroke} strokeWidth={1.5} strokeLinejoin="round" fill="none" />
        ) : null}
      </Svg>
    </View>
  );
}
