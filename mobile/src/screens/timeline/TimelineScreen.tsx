import MessagesSquare from 'lucide-react-native/icons/messages-square';
import PenLine from 'lucide-react-native/icons/pen-line';

import { useIsOnline } from '../../api/network';
import { useTimelineQuery } from '../../api/posts';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { TabHeader } from '../../components/Header';
import { LivePagedList } from '../../components/LivePagedList';
import { Screen } from '../../components/Screen';
import { formatCount } from '../../format/number';
import type { TabScreenProps } from '../../navigation/routes';
import { OfflineNotice } from './OfflineNotice';
import { PostCard, PostSkeleton } from './PostCard';
import { usePostMenu } from './usePostMenu';

export function TimelineScreen({ navigation }: TabScreenProps<'Timeline'>) {
  const isOnline = useIsOnline();
  const query = useTimelineQuery();
  const { openMenu, menu } = usePostMenu();
  const openCompose = () => navigation.navigate('Compose');
  return (
    <Screen
      testID="timeline-screen"
      header={
        <TabHeader
          title="Timeline"
          actions={
            <Chip
              label="Post"
              aria-label="Write a post"
              icon={PenLine}
              isSelected
              isDisabled={!isOnline}
              onPress={openCompose}
            />
          }
        />
      }
    >
      <LivePagedList
        query={query}
        layout="spaced"
        getKey={(post) => post.id}
        renderItem={(post) => <PostCard post={post} onOpenMenu={openMenu} />}
        describeNewItems={(count) => formatCount(count, 'new post')}
        isRevealedImmediately={(post) => post.isOwn}
        header={!isOnline && query.data && <OfflineNotice asOf={query.data.pages[0]?.asOf} />}
        skeleton={<PostSkeleton count={4} />}
        empty={
          <EmptyState
            icon={MessagesSquare}
            title="No posts yet"
            message="Share an idea or ask a question."
            action={isOnline ? { label: 'Write the first post', onPress: openCompose } : undefined}
          />
        }
      />
      {menu}
    </Screen>
  );
}
