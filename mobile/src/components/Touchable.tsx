import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** VoiceOver has no trait for "tab", so it would not announce a tab as pressable. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** A pressable with the app's pressed and disabled feedback. Its default role is "button". */
export function Touchable({ style, disabled, ...props }: Props) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
