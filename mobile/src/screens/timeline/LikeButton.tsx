import Heart from 'lucide-react-native/icons/heart';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { useIsOnline } from '../../api/network';
import { type Post, useLikeToggle } from '../../api/posts';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatCompactNumber, formatCount } from '../../format/number';
import { playHaptic } from '../../services/haptics';
import { durations, sizes, spacing } from '../../theme';

const PULSE_SCALE = 1.3;
const MIN_COMPACT_COUNT = 1000;

export function LikeButton({ post }: { post: Post }) {
  const isOnline = useIsOnline();
  const { isLiked, likeCount, toggleLike } = useLikeToggle(post);
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handlePress() {
    playHaptic('toggle');
    if (!isLiked) {
      const timing = { duration: durations.instant };
      scale.set(withSequence(withTiming(PULSE_SCALE, timing), withTiming(1, timing)));
    }
    toggleLike();
  }

  return (
    <Touchable
      aria-label={`${isLiked ? 'Unlike' : 'Like'}, ${formatCount(likeCount, 'like')}`}
      disabled={!isOnline || post.status === 'hidden'}
      onPress={handlePress}
      style={styles.target}
    >
      <Animated.View style={pulseStyle}>
        <Icon icon={Heart} color={isLiked ? 'negative' : 'textSecondary'} isFilled={isLiked} />
      </Animated.View>
      <Text variant="figureSmall" color="textSecondary">
        {likeCount < MIN_COMPACT_COUNT ? likeCount : formatCompactNumber(likeCount)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
  },
});
