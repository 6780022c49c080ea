import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Share from 'lucide-react-native/icons/share';
import { StyleSheet, View } from 'react-native';

import type { Post } from '../../api/posts';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Skeleton } from '../../components/Skeleton';
import { Column, Row } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useShare } from '../../hooks/useShare';
import { LINK_PREFIX } from '../../navigation/linking';
import { radius, sizes, spacing } from '../../theme';
import { LikeButton } from './LikeButton';
import { PostByline } from './PostByline';
import { TickerTag } from './TickerTag';

interface Props {
  post: Post;
  onOpenMenu: (post: Post) => void;
  /** Shows the whole text, which otherwise is cut short and opens the Post screen. */
  isExpanded?: boolean;
}

/** Holds 500 characters of prose, and cuts short only a post that is mostly line breaks. */
const MAX_LINE_COUNT = 16;

export function PostCard({ post, onOpenMenu, isExpanded = false }: Props) {
  const navigation = useNavigation();
  const share = useShare();
  const { id, authorName, text, company } = post;
  const isHidden = post.status === 'hidden';
  return (
    <Card testID="post" style={styles.card}>
      <PostByline
        post={post}
        trailing={
          <Row style={styles.iconsAtEdge}>
            {post.isReported && <Tag label="Reported" />}
            <IconButton
              icon={Ellipsis}
              label={`Options for ${authorName}'s post`}
              variant="plain"
              color="textTertiary"
              onPress={() => onOpenMenu(post)}
            />
          </Row>
        }
      />
      {isHidden && <HiddenNotice isPendingReview={post.isPendingReview} />}
      {isExpanded ? (
        <Text variant="bodyLarge" selectable style={styles.text}>
          {text}
        </Text>
      ) : (
        <Touchable
          role="link"
          hitSlop={{ top: spacing.sm, bottom: spacing.xs }}
          onPress={() => navigation.navigate('Post', { postId: id })}
          style={styles.text}
        >
          <Text variant="bodyLarge" numberOfLines={MAX_LINE_COUNT}>
            {text}
          </Text>
        </Touchable>
      )}
      <Row wrap>
        {company && (
          <TickerTag
            company={company}
            onPress={() => navigation.navigate('Company', { ticker: company.ticker })}
          />
        )}
        <Row style={[styles.actions, styles.iconsAtEdge]}>
          {/* The key resets the button's pending taps when the list recycles this card. */}
          <LikeButton key={id} post={post} />
          <IconButton
            icon={Share}
            label="Share"
            variant="plain"
            color="textSecondary"
            isDisabled={isHidden}
            onPress={() => share(`${authorName} on Fourscore: ${text}`, `${LINK_PREFIX}post/${id}`)}
          />
        </Row>
      </Row>
    </Card>
  );
}

function HiddenNotice({ isPendingReview }: { isPendingReview: boolean }) {
  return (
    <View style={styles.notice}>
      <Notice
        tone="warning"
        icon={EyeOff}
        title={isPendingReview ? 'Hidden while we review reports' : 'Hidden by a moderator'}
        message="Only you can see this post."
      />
    </View>
  );
}

export function PostSkeleton({ count }: { count: number }) {
  return (
    <Column accessible aria-label="Loading" aria-busy gap="md">
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} gap="md">
          <Row gap="md">
            <Skeleton width={sizes.logo} height={sizes.logo} borderRadius={radius.pill} />
            <Column fill gap="sm">
              <Skeleton width="40%" height={12} />
              <Skeleton width="20%" height={10} />
            </Column>
          </Row>
          <Skeleton />
          <Skeleton width="70%" />
          <Skeleton width={84} height={28} borderRadius={radius.pill} />
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  text: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  notice: { paddingTop: spacing.sm },
  actions: { marginLeft: 'auto' },
  iconsAtEdge: { marginRight: -spacing.md },
});
