import { Children, Fragment, isValidElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles, radius, spacing } from '../theme';
import { Touchable } from './Touchable';

interface Props extends ViewProps {
  gap?: keyof typeof spacing;
  onPress?: () => void;
}

export function Card({ gap, onPress, style, ...props }: Props) {
  const styles = useStyles();
  const cardStyle = [styles.card, gap && { gap: spacing[gap] }, style];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** A card of rows with a divider between each pair. */
export function ListCard({ children, style, ...props }: ViewProps) {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.list, style]} {...props}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  list: { paddingVertical: 0, paddingHorizontal: spacing.lg - 2 },
  divider: { height: 1, backgroundColor: colors.border },
}));
