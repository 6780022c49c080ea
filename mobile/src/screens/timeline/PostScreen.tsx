import MessageSquareOff from 'lucide-react-native/icons/message-square-off';

import { usePostQuery } from '../../api/posts';
import { ListCard } from '../../components/Card';
import { CompanyRow } from '../../components/CompanyRow';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { QueryBoundary } from '../../components/QueryBoundary';
import { ScrollScreen } from '../../components/Screen';
import { Section } from '../../components/Section';
import type { ScreenProps } from '../../navigation/routes';
import { OfflineNotice } from './OfflineNotice';
import { PostCard, PostSkeleton } from './PostCard';
import { usePostMenu } from './usePostMenu';

export function PostScreen({ route, navigation }: ScreenProps<'Post'>) {
  const query = usePostQuery(route.params.postId);
  const { openMenu, menu } = usePostMenu(navigation.goBack);
  return (
    <ScrollScreen testID="post-screen" header={<Header title="Post" />} onRefresh={query.refetch}>
      <QueryBoundary query={query} skeleton={<PostSkeleton count={1} />}>
        {(post) =>
          post ? (
            <>
              <OfflineNotice fetchedAt={query.dataUpdatedAt} />
              <PostCard post={post} onOpenMenu={openMenu} isExpanded />
              {post.company && (
                <Section title="In this post" asOf={post.company.updatedAt}>
                  <ListCard>
                    <CompanyRow company={post.company} />
                  </ListCard>
                </Section>
              )}
            </>
          ) : (
            <EmptyState
              icon={MessageSquareOff}
              iconColor="textTertiary"
              title="This post isn't available"
              message="It was deleted or hidden, or you've blocked its author."
              action={{
                label: 'Go to Timeline',
                onPress: () => navigation.popTo('Tabs', { screen: 'Timeline' }),
              }}
            />
          )
        }
      </QueryBoundary>
      {menu}
    </ScrollScreen>
  );
}
