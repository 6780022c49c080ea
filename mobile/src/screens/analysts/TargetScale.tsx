import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatPrice } from '../../format/number';
import { useElementWidth } from '../../hooks/useElementWidth';
import { type ColorName, useTheme } from '../../theme';
import { formatTarget } from './analystText';
import {
  layOutTargetScale,
  MARKER_SIZE,
  positionLabels,
  type ScaleValues,
} from './targetScaleLayout';

const TRACK_HEIGHT = 6;
const CHARACTER_WIDTH = 6.7;
const MARKER_LABEL_WIDTH = { price: 32, mean: 52 };
const MAX_FONT_SCALE = 1.4;

interface ScaleLabel {
  text: string;
  center: number;
  width: number;
  color: ColorName;
  align: 'left' | 'center' | 'right';
}

/** The low, average and high target and the price, on one scale. */
export function TargetScale(values: ScaleValues) {
  const { price, low, mean, high } = values;
  const { colors } = useTheme();
  const [width, handleLayout] = useElementWidth();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const x = layOutTargetScale(values, width);
  const track = { y1: MARKER_SIZE / 2, y2: MARKER_SIZE / 2, strokeWidth: TRACK_HEIGHT };
  const marker = { cy: MARKER_SIZE / 2, r: 7, stroke: colors.surface, strokeWidth: 2 };
  const isOutsideRange = price < low || price > high;

  function buildMarkerLabel(name: 'price' | 'mean', text: string, color: ColorName): ScaleLabel {
    const labelWidth = MARKER_LABEL_WIDTH[name] * fontScale;
    return { text, color, center: x[name], width: labelWidth, align: 'center' };
  }

  function buildEndLabel(text: string, edge: number, align: 'left' | 'right'): ScaleLabel {
    const labelWidth = (text.length + 1) * CHARACTER_WIDTH * fontScale;
    const offset = (labelWidth - MARKER_SIZE) / 2;
    const center = edge + (align === 'left' ? offset : -offset);
    return { text, color: 'textTertiary', center, width: labelWidth, align };
  }

  const priceLabel = buildMarkerLabel('price', 'Now', 'textSecondary');
  const meanLabel = buildMarkerLabel('mean', 'Average', 'primary');
  const summary = `Targets range from ${formatTarget(low)} to ${formatTarget(high)} and average ${formatPrice(mean)}. The price is ${formatPrice(price)}.`;

  return (
    <Column gap="sm">
      <View accessible role="img" aria-label={summary} onLayout={handleLayout}>
        <LabelPair
          labels={price <= mean ? [priceLabel, meanLabel] : [meanLabel, priceLabel]}
          variant="footnote"
          width={width}
        />
        <Svg width={width} height={MARKER_SIZE + 4}>
          <Line
            {...track}
            x1={x.low - 5}
            x2={x.high + 5}
            stroke={colors.surfaceStrong}
            strokeLinecap="round"
          />
          <Line
            {...track}
            x1={Math.min(x.high, Math.max(x.low, x.price))}
            x2={x.mean}
            stroke={mean >= price ? colors.positive : colors.negative}
            strokeOpacity={0.55}
          />
          {isOutsideRange && (
            <Line
              {...track}
              x1={price < low ? x.low : x.high}
              x2={x.price}
              stroke={colors.textTertiary}
              strokeWidth={1.5}
              strokeDasharray={[2, 4]}
            />
          )}
          <Circle {...marker} cx={x.mean} fill={colors.primary} />
          <Circle {...marker} cx={x.price} fill={colors.textPrimary} />
        </Svg>
        <LabelPair
          labels={[
            buildEndLabel(`Low ${formatTarget(low)}`, x.low, 'left'),
            buildEndLabel(`High ${formatTarget(high)}`, x.high, 'right'),
          ]}
          variant="figureTiny"
          width={width}
        />
      </View>
      {isOutsideRange && (
        <Text variant="caption" color="textSecondary">
          At {formatPrice(price)}, the price is {price < low ? 'below' : 'above'} every analyst’s
          target.
        </Text>
      )}
    </Column>
  );
}

interface LabelPairProps {
  labels: [ScaleLabel, ScaleLabel];
  variant: 'footnote' | 'figureTiny';
  width: number;
}

function LabelPair({ labels, variant, width }: LabelPairProps) {
  const [firstLeft, secondLeft] = positionLabels(...labels, width);
  const margins = [firstLeft, secondLeft - firstLeft - labels[0].width];
  return (
    <Row style={{ opacity: width > 0 ? 1 : 0 }}>
      {labels.map((label, index) => (
        <Text
          key={label.text}
          variant={variant}
          color={label.color}
          align={label.align}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={{ width: label.width, marginLeft: margins[index] }}
        >
          {label.text}
        </Text>
      ))}
    </Row>
  );
}
