import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Card } from '../../components/Card';
import { LockedContent, LockedTile } from '../../components/LockedContent';
import { Row } from '../../components/Stack';
import { useTheme } from '../../theme';
import { CONE_HEIGHT } from './coneLayout';

// A level, symmetric outline in a 320 × 84 view box, so that it suggests no direction.
const HISTORY_OUTLINE =
  'M1 42C20 42 26 30 44 30S70 54 90 54 114 34 134 34 158 49 178 49 200 42 218 42';
const RANGE_OUTLINE = 'M218 42Q228 18 320 6V78Q228 66 218 42Z';
const EXPECTED_OUTLINE = 'M218 42H320';

export function LockedTarget({ ticker }: { ticker: string }) {
  const { colors } = useTheme();
  const stroke = { stroke: colors.borderStrong, strokeWidth: 2, fill: 'none' };
  return (
    <Card>
      <LockedContent label={`See the smart target for ${ticker}`}>
        <Row gap="sm">
          <LockedTile label="Change" />
          <LockedTile label="Price" />
        </Row>
        <View aria-hidden style={styles.chart}>
          <Svg width="100%" height="100%" viewBox="0 0 320 84" preserveAspectRatio="none">
            <Path d={RANGE_OUTLINE} fill={colors.surfaceRaised} />
            <Path d={HISTORY_OUTLINE} {...stroke} />
            <Path d={EXPECTED_OUTLINE} {...stroke} strokeDasharray={[4, 4]} />
          </Svg>
        </View>
      </LockedContent>
    </Card>
  );
}

const styles = StyleSheet.create({ chart: { height: CONE_HEIGHT } });
