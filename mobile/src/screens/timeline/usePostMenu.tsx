import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '../../api/network';
import type { Post } from '../../api/posts';
import { BottomSheet } from '../../components/BottomSheet';
import { ListRow } from '../../components/ListRow';
import { useShowToast } from '../../components/Toast';
import { playHaptic } from '../../services/haptics';
import { OfflineNotice } from './OfflineNotice';
import { BlockStep, DeleteStep, ReportStep } from './PostMenuSteps';

const STEPS = {
  report: { Content: ReportStep, getTitle: () => 'Why are you reporting this?' },
  block: { Content: BlockStep, getTitle: (post: Post) => `Block ${post.authorName}?` },
  delete: { Content: DeleteStep, getTitle: () => 'Delete this post?' },
};

type StepName = keyof typeof STEPS;

interface MenuState {
  post: Post;
  stepName?: StepName;
  isOpen: boolean;
}

/** One sheet for a screen's posts. Its steps replace each other, as iOS cannot stack sheets. */
export function usePostMenu(onPostRemoved?: () => void) {
  const showToast = useShowToast();
  const [state, setState] = useState<MenuState>();
  const openMenu = (post: Post) => setState({ post, isOpen: true });
  if (!state) return { openMenu, menu: null };

  const { post, stepName, isOpen } = state;
  const step = stepName && STEPS[stepName];
  const closeMenu = () => setState({ ...state, isOpen: false });

  function finishStep(message: string) {
    closeMenu();
    playHaptic('success');
    showToast({ message });
    if (stepName !== 'report') onPostRemoved?.();
  }

  const menu = (
    <BottomSheet title={step?.getTitle(post) ?? 'Post options'} isOpen={isOpen} onClose={closeMenu}>
      <OfflineNotice />
      {step ? (
        <step.Content post={post} onCancel={closeMenu} onDone={finishStep} />
      ) : (
        <Options post={post} onSelect={(name) => setState({ ...state, stepName: name })} />
      )}
    </BottomSheet>
  );
  return { openMenu, menu };
}

function Options({ post, onSelect }: { post: Post; onSelect: (stepName: StepName) => void }) {
  const isOnline = useIsOnline();
  if (post.isOwn) {
    return (
      <ListRow
        icon={Trash}
        title="Delete post"
        titleColor="negative"
        isDisabled={!isOnline}
        onPress={() => onSelect('delete')}
      />
    );
  }
  return (
    <View>
      <ListRow
        icon={Flag}
        title="Report post"
        subtitle={post.isReported ? "You've already reported it" : 'Ask a moderator to review it'}
        isDisabled={!isOnline || post.isReported}
        onPress={() => onSelect('report')}
      />
      <ListRow
        icon={Ban}
        title={`Block ${post.authorName}`}
        subtitle="Stop seeing their posts"
        isDisabled={!isOnline}
        onPress={() => onSelect('block')}
      />
    </View>
  );
}
