import { useState } from 'react';

import { useRequestCodeMutation, useVerifyCodeMutation } from '../../api/account';
import { getErrorMessage } from '../../api/errorMessages';
import { Button } from '../../components/Button';
import { Header, PageTitle } from '../../components/Header';
import { ScrollScreen } from '../../components/Screen';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Field } from '../../components/TextField';
import { TextLink } from '../../components/TextLink';
import { useShowToast } from '../../components/Toast';
import type { AuthScreenProps } from '../../navigation/routes';
import { CODE_LENGTH, CodeInput } from './CodeInput';
import { getRefusalMessage, useRetryToast } from './useRetryToast';

export function CodeScreen({ route }: AuthScreenProps<'Code'>) {
  const { email } = route.params;
  const [code, setCode] = useState('');
  const verifyCode = useVerifyCodeMutation();
  const requestCode = useRequestCodeMutation();
  const offerRetry = useRetryToast();
  const showToast = useShowToast();
  const refusal = getRefusalMessage(verifyCode.error);

  function submitCode(completeCode: string) {
    verifyCode.mutate(
      { email, code: completeCode },
      { onError: (error) => offerRetry(error, () => submitCode(completeCode)) },
    );
  }

  function handleChange(nextCode: string) {
    if (nextCode === code || verifyCode.isPending) return;
    setCode(nextCode);
    verifyCode.reset();
    if (nextCode.length === CODE_LENGTH) submitCode(nextCode);
  }

  function resendCode() {
    requestCode.mutate(email, {
      onSuccess: () => {
        handleChange('');
        showToast({ message: 'We sent you a new code.' });
      },
      onError: (error) => showToast({ message: getErrorMessage(error) }),
    });
  }

  return (
    <ScrollScreen
      header={<Header />}
      footer={
        <Button
          label="Continue"
          isDisabled={code.length < CODE_LENGTH}
          isLoading={verifyCode.isPending}
          onPress={() => submitCode(code)}
        />
      }
    >
      <PageTitle title="Check your email" subtitle={`We sent a code to ${email}.`} />
      <Field label="Code" hint="It works for 10 minutes." error={refusal}>
        <CodeInput value={code} onChange={handleChange} isInvalid={refusal !== null} />
      </Field>
      <Row gap="sm" wrap>
        <Text variant="bodySmall" color="textTertiary">
          Nothing arrived?
        </Text>
        <TextLink label="Send a new code" isDisabled={requestCode.isPending} onPress={resendCode} />
      </Row>
    </ScrollScreen>
  );
}
