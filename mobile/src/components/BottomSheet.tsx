import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, radius, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';
import { ToastHost } from './Toast';

interface Props {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  /** Takes the full height and leaves padding and scrolling to the children, such as a list. */
  isFullHeight?: boolean;
  children: ReactNode;
}

const ENTRY_OFFSET = 320;
const DISMISS_DISTANCE = 90;
const SPRING = { damping: 32, stiffness: 320, mass: 1, overshootClamping: true };

/** Built on React Native's Modal because gluestack's overlays are hidden behind native screens. */
export function BottomSheet({ isOpen, ...props }: Props) {
  // On iOS a Modal stays above a screen that a notification or a link pushes.
  const isFocused = useIsFocused();
  return (
    <Modal
      visible={isOpen && isFocused}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={props.onClose}
    >
      <SheetPanel {...props} />
    </Modal>
  );
}

function SheetPanel({ title, onClose, isFullHeight = false, children }: Omit<Props, 'isOpen'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withSpring(0, SPRING));
  }, [offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) onClose();
      offset.set(withSpring(0, SPRING));
    });

  return (
    <GestureHandlerRootView style={styles.scrim}>
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        pointerEvents="box-none"
        style={[styles.container, { paddingTop: insets.top + spacing.xl }]}
      >
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            isFullHeight && styles.fill,
            { paddingBottom: insets.bottom },
            slideStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={styles.handle} />
              <Row gap="sm" style={styles.header}>
                <Text role="heading" variant="heading" style={styles.fill}>
                  {title}
                </Text>
                <IconButton icon={X} label="Close" onPress={onClose} />
              </Row>
            </View>
          </GestureDetector>
          {isFullHeight ? (
            children
          ) : (
            <ScrollView
              bounces={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
          <ToastHost bottomInset={insets.bottom} />
        </Animated.View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

const useStyles = createStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: spacing.xl,
    borderTopRightRadius: spacing.xl,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  fill: { flex: 1 },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.borderStrong,
  },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.md, paddingVertical: spacing.xs },
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs },
}));
