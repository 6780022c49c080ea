import Flag from 'lucide-react-native/icons/flag';
import { StyleSheet } from 'react-native';

import { type Decision, type ReportedPost, useResolveReportsMutation } from '../../api/moderation';
import { useIsOnline } from '../../api/network';
import { Button } from '../../components/Button';
import { Card, Divider } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useShowToast } from '../../components/Toast';
import { formatCount } from '../../format/number';
import { playHaptic } from '../../services/haptics';
import { PostByline } from '../timeline/PostByline';
import { REPORT_REASONS } from '../timeline/reportReasons';

const RESULT_MESSAGES: Record<Decision, string> = {
  dismiss: 'Reports dismissed. The post is visible.',
  hide: 'Post hidden. Only its author can see it.',
};

export function ReportedPostCard({
  reportedPost: { post, reasons },
}: {
  reportedPost: ReportedPost;
}) {
  const isOnline = useIsOnline();
  const showToast = useShowToast();
  const resolveReports = useResolveReportsMutation(post.id, (decision) => {
    playHaptic('success');
    showToast({ message: RESULT_MESSAGES[decision] });
  });
  const pendingDecision = resolveReports.isPending ? resolveReports.variables : null;

  function getButtonProps(decision: Decision) {
    return {
      size: 'compact',
      isLoading: pendingDecision === decision,
      isDisabled: !isOnline || (pendingDecision !== null && pendingDecision !== decision),
      onPress: () => resolveReports.mutate(decision),
      style: styles.fill,
    } as const;
  }

  return (
    <Card testID="reported-post" gap="md">
      <PostByline
        post={post}
        trailing={
          post.status === 'hidden' ? (
            <Tag label="Auto-hidden" color="warning" />
          ) : (
            <Tag label="Visible" />
          )
        }
      />
      <Text variant="bodyLarge">{post.text}</Text>
      {post.ticker && (
        <Row>
          <Tag variant="ticker" label={post.ticker} />
        </Row>
      )}
      <Divider />
      <Column gap="sm">
        {reasons.map(({ reason, count }) => (
          <Row key={reason} gap="sm" accessible>
            <Icon icon={Flag} size={16} color="negative" />
            <Text variant="label" style={styles.fill}>
              {REPORT_REASONS[reason].label}
            </Text>
            <Text variant="figureSmall" color="textTertiary">
              {formatCount(count, 'report')}
            </Text>
          </Row>
        ))}
        {reasons.length === 0 && (
          <Text variant="bodySmall" color="textTertiary">
            The accounts that reported this post have been deleted.
          </Text>
        )}
      </Column>
      <Row gap="sm">
        <Button label="Dismiss" variant="secondary" {...getButtonProps('dismiss')} />
        <Button label="Hide" variant="danger" {...getButtonProps('hide')} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
