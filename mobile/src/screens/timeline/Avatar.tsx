import { View } from 'react-native';

import { Text } from '../../components/Text';
import { createStyles, radius, sizes } from '../../theme';

export function Avatar({ name }: { name: string }) {
  const styles = useStyles();
  // Destructuring takes a whole code point, where an index would split an emoji.
  const [initial] = name;
  return (
    <View aria-hidden style={styles.circle}>
      <Text variant="bodyStrong" color="primary" allowFontScaling={false}>
        {initial}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  circle: {
    width: sizes.logo,
    height: sizes.logo,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primaryContainer,
  },
}));
