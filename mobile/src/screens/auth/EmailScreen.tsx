import { useState } from 'react';

import { useRequestCodeMutation } from '../../api/account';
import { hasErrorCode } from '../../api/errors';
import { Button } from '../../components/Button';
import { Header, PageTitle } from '../../components/Header';
import { ScrollScreen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import type { AuthScreenProps } from '../../navigation/routes';
import { getRefusalMessage, useRetryToast } from './useRetryToast';

const MAX_EMAIL_LENGTH = 254;

export function EmailScreen({ navigation }: AuthScreenProps<'Email'>) {
  const [text, setText] = useState('');
  const requestCode = useRequestCodeMutation();
  const offerRetry = useRetryToast();
  const email = text.trim();

  function submitEmail() {
    if (email === '' || requestCode.isPending) return;
    requestCode.mutate(email, {
      onSuccess: () => navigation.navigate('Code', { email }),
      onError: (error) => offerRetry(error, submitEmail),
    });
  }

  return (
    <ScrollScreen
      header={<Header />}
      footer={
        <Button
          label="Send code"
          isDisabled={email === ''}
          isLoading={requestCode.isPending}
          onPress={submitEmail}
        />
      }
    >
      <PageTitle
        title="What's your email?"
        subtitle="We'll send you a six-digit code. There is no password to remember."
      />
      <TextField
        label="Email"
        placeholder="you@example.com"
        value={text}
        onChangeText={(nextText) => {
          setText(nextText);
          if (requestCode.isError) requestCode.reset();
        }}
        onSubmitEditing={submitEmail}
        error={
          hasErrorCode(requestCode.error, 'validation_error')
            ? 'Enter an email address like you@example.com.'
            : getRefusalMessage(requestCode.error)
        }
        hint="New here? The same code creates your account."
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        submitBehavior="submit"
        maxLength={MAX_EMAIL_LENGTH}
      />
    </ScrollScreen>
  );
}
