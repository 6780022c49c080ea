import UserCheck from 'lucide-react-native/icons/user-check';

import {
  type BlockedAuthor,
  useBlockedAuthorsQuery,
  useUnblockAuthorMutation,
} from '../../api/blocks';
import { useIsOnline } from '../../api/network';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import { formatDate } from '../../format/date';
import { Avatar } from './Avatar';
import { OfflineNotice } from './OfflineNotice';

export function BlockedAuthorsScreen() {
  const isOnline = useIsOnline();
  const query = useBlockedAuthorsQuery();
  return (
    <Screen testID="blocked-authors-screen" header={<Header title="Blocked people" />}>
      <PagedList
        query={query}
        getKey={(author) => author.authorId}
        renderItem={(author) => <BlockedAuthorRow key={author.authorId} author={author} />}
        header={!isOnline && query.data && <OfflineNotice fetchedAt={query.dataUpdatedAt} />}
        skeleton={<SkeletonRows count={3} />}
        empty={
          <EmptyState
            icon={UserCheck}
            title="You haven't blocked anyone"
            message="To stop seeing someone's posts, choose Block in the options of one of them."
          />
        }
      />
    </Screen>
  );
}

function BlockedAuthorRow({ author }: { author: BlockedAuthor }) {
  const isOnline = useIsOnline();
  const unblock = useUnblockAuthorMutation(author.authorId);
  return (
    <ListRow
      leading={<Avatar name={author.authorName} />}
      title={author.authorName}
      subtitle={`Since ${formatDate(author.createdAt, 'long')}`}
      trailing={
        <Button
          label="Unblock"
          aria-label={`Unblock ${author.authorName}`}
          variant="secondary"
          size="compact"
          isDisabled={!isOnline}
          isLoading={unblock.isPending}
          onPress={() => unblock.mutate()}
        />
      }
    />
  );
}
