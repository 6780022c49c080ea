import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { useReportedPostsQuery } from '../../api/moderation';
import { useIsOnline } from '../../api/network';
import { getPageItems } from '../../api/paging';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { LivePagedList } from '../../components/LivePagedList';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/Section';
import { formatCount } from '../../format/number';
import { OfflineNotice } from '../timeline/OfflineNotice';
import { PostSkeleton } from '../timeline/PostCard';
import { ReportedPostCard } from './ReportedPostCard';

export function ModerationScreen() {
  const isOnline = useIsOnline();
  const query = useReportedPostsQuery();
  const postCount = getPageItems(query.data).length;
  return (
    <Screen testID="moderation-screen" header={<Header title="Moderation" />}>
      <LivePagedList
        query={query}
        layout="spaced"
        describeNewItems={(count) => formatCount(count, 'newly reported post')}
        getKey={({ post }) => post.id}
        renderItem={(item) => <ReportedPostCard key={item.post.id} reportedPost={item} />}
        header={
          query.data &&
          (postCount > 0 || !isOnline) && (
            <>
              <OfflineNotice fetchedAt={query.dataUpdatedAt} />
              {postCount > 0 && (
                <SectionTitle
                  title={`${postCount}${query.hasNextPage ? '+' : ''} to review`}
                  note="Oldest first"
                />
              )}
            </>
          )
        }
        skeleton={<PostSkeleton count={3} />}
        empty={
          <EmptyState
            icon={ShieldCheck}
            title="Nothing to review"
            message="Reported posts appear here."
          />
        }
      />
    </Screen>
  );
}
