import type { ReactNode } from 'react';

import type { PostContent } from '../../api/posts';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatRelativeTime } from '../../format/date';
import { useNow } from '../../hooks/useNow';
import { Avatar } from './Avatar';

export function PostByline({ post, trailing }: { post: PostContent; trailing: ReactNode }) {
  return (
    <Row gap="md">
      <Avatar name={post.authorName} />
      <Column fill>
        <Text variant="bodyStrong" numberOfLines={1}>
          {post.authorName}
        </Text>
        <Text variant="caption" color="textTertiary">
          {formatRelativeTime(post.createdAt, useNow())}
        </Text>
      </Column>
      {trailing}
    </Row>
  );
}
