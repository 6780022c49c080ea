import TagIcon from 'lucide-react-native/icons/tag';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useAccountQuery } from '../../api/account';
import { getErrorMessage } from '../../api/errorMessages';
import { hasErrorCode } from '../../api/errors';
import { useIsOnline } from '../../api/network';
import { useCreatePostMutation } from '../../api/posts';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ErrorText } from '../../components/ErrorText';
import { Header } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TextInput } from '../../components/TextField';
import { useShowToast } from '../../components/Toast';
import { formatCount } from '../../format/number';
import type { ScreenProps } from '../../navigation/routes';
import { playHaptic } from '../../services/haptics';
import { spacing, typography } from '../../theme';
import { Avatar } from './Avatar';
import { OfflineNotice } from './OfflineNotice';
import { TickerPicker } from './TickerPicker';
import { countCharacters, MAX_POST_LENGTH, useDraft } from './useDraft';

const WARNING_LENGTH = MAX_POST_LENGTH - 40;

export function ComposeScreen({ route, navigation }: ScreenProps<'Compose'>) {
  const isOnline = useIsOnline();
  const showToast = useShowToast();
  const authorName = useAccountQuery().data?.displayName ?? '';
  const { draft, updateDraft, deleteStoredDraft } = useDraft(route.params?.ticker);
  const createPost = useCreatePostMutation(deleteStoredDraft);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const length = countCharacters(draft.text);
  const excessLength = length - MAX_POST_LENGTH;

  function sendPost() {
    createPost.mutate(
      { ...draft, text: draft.text.trim() },
      {
        onSuccess: () => {
          playHaptic('success');
          navigation.popTo('Tabs', { screen: 'Timeline' });
        },
      },
    );
  }

  function closeScreen() {
    if (length > 0) showToast({ message: 'Draft saved.' });
    navigation.goBack();
  }

  const footer = (
    <>
      <OfflineNotice />
      {isOnline && createPost.error && (
        <Notice
          tone="negative"
          title="Not posted. Your draft is saved."
          message={describeError(createPost.error)}
        />
      )}
      {excessLength > 0 && (
        <ErrorText message={`Remove ${formatCount(excessLength, 'character')} to post.`} />
      )}
      <Row gap="md">
        <Row fill>
          {draft.ticker ? (
            <Chip
              label={draft.ticker}
              aria-label={`Remove ${draft.ticker}`}
              variant="plain"
              trailingIcon={X}
              isSelected
              onPress={() => updateDraft({ ticker: null })}
            />
          ) : (
            <Chip
              label="Company"
              aria-label="Tag a company"
              icon={TagIcon}
              onPress={() => setIsPickerOpen(true)}
            />
          )}
        </Row>
        <CharacterCounter length={length} />
        <Button
          label="Post"
          size="compact"
          isDisabled={length === 0 || excessLength > 0 || !isOnline}
          isLoading={createPost.isPending}
          onPress={sendPost}
          style={styles.postButton}
        />
      </Row>
    </>
  );

  return (
    <Screen
      testID="compose-screen"
      header={<Header title="New post" leading="close" onLeadingPress={closeScreen} />}
      footer={footer}
      footerVariant="bar"
    >
      <Column fill gap="md" style={styles.content}>
        <Row gap="md">
          <Avatar name={authorName} />
          <Column fill>
            <Text variant="bodyStrong" numberOfLines={1}>
              {authorName}
            </Text>
            <Text variant="caption" color="textTertiary">
              Everyone on Fourscore can see this
            </Text>
          </Column>
        </Row>
        <TextInput
          aria-label="Your post"
          placeholder="Share an idea or ask a question"
          value={draft.text}
          onChangeText={(text) => updateDraft({ text })}
          readOnly={createPost.isPending}
          autoFocus
          multiline
          textAlignVertical="top"
          style={styles.input}
        />
      </Column>
      <TickerPicker
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelect={(ticker) => {
          updateDraft({ ticker });
          setIsPickerOpen(false);
        }}
      />
    </Screen>
  );
}

function CharacterCounter({ length }: { length: number }) {
  const colorWithinLimit = length >= WARNING_LENGTH ? 'warning' : 'textTertiary';
  return (
    <Text
      aria-label={`${length} of ${MAX_POST_LENGTH} characters`}
      variant="figureSmall"
      color={length > MAX_POST_LENGTH ? 'negative' : colorWithinLimit}
    >
      {length}/{MAX_POST_LENGTH}
    </Text>
  );
}

function describeError(error: unknown): string {
  return hasErrorCode(error, 'rate_limited')
    ? "You're posting quickly. Try again in a few minutes."
    : getErrorMessage(error);
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  input: { flex: 1, padding: 0, lineHeight: typography.bodyLarge.lineHeight },
  postButton: { minWidth: 76 },
});
