import { StyleSheet } from 'react-native';

import { useSignOutMutation } from '../../api/account';
import { Button } from '../../components/Button';
import { PageTitle } from '../../components/Header';
import { Wordmark } from '../../components/Mark';
import { ScrollScreen } from '../../components/Screen';
import { Row } from '../../components/Stack';
import { TextLink } from '../../components/TextLink';
import { spacing } from '../../theme';
import { ProfileFields } from './ProfileFields';
import { useProfileForm } from './useProfileForm';

export function OnboardingScreen() {
  const form = useProfileForm();
  const signOut = useSignOutMutation();
  return (
    <ScrollScreen
      footerVariant="bar"
      footer={<Button label="Get started" isLoading={form.isSaving} onPress={form.submitProfile} />}
    >
      <Row justify="space-between" style={styles.bar}>
        <Wordmark />
        <TextLink
          label="Sign out"
          isDisabled={signOut.isPending}
          onPress={() => signOut.mutate()}
        />
      </Row>
      <PageTitle
        title="Set up your profile"
        subtitle="You can change any of this later in Settings."
      />
      <ProfileFields form={form} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ bar: { paddingVertical: spacing.xs } });
