import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { useReportedPostsQuery } from '../../api/moderation';
import { getPageItems } from '../../api/paging';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/Section';
import { OfflineNotice } from '../timeline/OfflineNotice';
import { PostSkeleton } from '../timeline/PostCard';
import { ReportedPostCard } from './ReportedPostCard';

export function ModerationScreen() {
  const query = useReportedPostsQuery();
  const postCount = getPageItems(query.data).length;
  return (
    <Screen testID="moderation-screen" header={<Header title="Moderation" />}>
      <PagedList
        query={query}
        layout="spaced"
        getKey={({ post }) => post.id}
        renderItem={(item) => <ReportedPostCard key={item.post.id} reportedPost={item} />}
        header={
          postCount > 0 && (
            <>
              <OfflineNotice updatedAt={query.dataUpdatedAt} />
              <SectionTitle
                title={`${postCount}${query.hasNextPage ? '+' : ''} to review`}
                note="Oldest first"
              />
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
