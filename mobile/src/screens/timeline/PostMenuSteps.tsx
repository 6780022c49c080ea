import type { UseMutationResult } from '@tanstack/react-query';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { View } from 'react-native';

import { useBlockAuthorMutation } from '../../api/blocks';
import { useIsOnline } from '../../api/network';
import {
  type Post,
  type ReportReason,
  useDeletePostMutation,
  useReportPostMutation,
} from '../../api/posts';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { REPORT_REASONS } from './reportReasons';

export interface StepProps {
  post: Post;
  onCancel: () => void;
  /** Takes the message that confirms the action. */
  onDone: (message: string) => void;
}

export function ReportStep({ post, onDone }: StepProps) {
  const isOnline = useIsOnline();
  const report = useReportPostMutation(post.id);
  const [selectedReason, setSelectedReason] = useState<ReportReason>();

  function sendReport() {
    if (!selectedReason) return;
    report.mutate(selectedReason, {
      onSuccess: () => onDone('Thanks. A moderator will review it.'),
    });
  }

  return (
    <>
      <View role="radiogroup">
        <Text color="textSecondary">The author won’t know who reported it.</Text>
        {(Object.keys(REPORT_REASONS) as ReportReason[]).map((reason) => {
          const isSelected = reason === selectedReason;
          return (
            <ListRow
              key={reason}
              role="radio"
              aria-checked={isSelected}
              title={REPORT_REASONS[reason].label}
              subtitle={REPORT_REASONS[reason].description}
              trailing={
                <Icon
                  icon={isSelected ? CircleCheck : Circle}
                  color={isSelected ? 'primary' : 'textTertiary'}
                />
              }
              onPress={() => setSelectedReason(reason)}
            />
          );
        })}
      </View>
      <Button
        label="Send report"
        isDisabled={!selectedReason || !isOnline}
        isLoading={report.isPending}
        onPress={sendReport}
      />
    </>
  );
}

export function BlockStep({ post, onCancel, onDone }: StepProps) {
  return (
    <Confirmation
      message="You won't see their posts, and they won't be told. You can unblock them in Settings."
      label="Block"
      mutation={useBlockAuthorMutation(post.authorId)}
      onSuccess={() => onDone(`${post.authorName} is blocked.`)}
      onCancel={onCancel}
    />
  );
}

export function DeleteStep({ post, onCancel, onDone }: StepProps) {
  return (
    <Confirmation
      message="The post and its likes will be removed for everyone. This can't be undone."
      label="Delete"
      mutation={useDeletePostMutation(post.id)}
      onSuccess={() => onDone('Post deleted.')}
      onCancel={onCancel}
    />
  );
}

interface ConfirmationProps {
  message: string;
  label: string;
  mutation: UseMutationResult<unknown, Error, void>;
  onSuccess: () => void;
  onCancel: () => void;
}

function Confirmation({ message, label, mutation, onSuccess, onCancel }: ConfirmationProps) {
  const isOnline = useIsOnline();
  return (
    <>
      <Text color="textSecondary">{message}</Text>
      <Column gap="sm">
        <Button
          label={label}
          variant="danger"
          isDisabled={!isOnline}
          isLoading={mutation.isPending}
          onPress={() => mutation.mutate(undefined, { onSuccess })}
        />
        <Button label="Cancel" variant="secondary" onPress={onCancel} />
      </Column>
    </>
  );
}
