import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { CodeInput } from '@/components/auth/CodeInput';
import { ResendCode } from '@/components/auth/ResendCode';
import { AppText, Button, FieldError, Screen, StackHeader } from '@/components/ui';
import { useVerifyCode } from '@/hooks/useVerifyCode';
import { hasErrorCode } from '@/lib/api/ApiError';
import { getErrorWording } from '@/lib/api/errorWording';
import { INPUT_LIMITS } from '@/lib/api/limits';
import type { RootStackScreenProps } from '@/navigation/types';
import { spacing } from '@/utils/theme';

/** After any other error the code may still be right, so it stays for another try. */
function isCodeRefused(error: Error | null): boolean {
  return hasErrorCode(error, 'wrong_code', 'code_expired', 'too_many_attempts', 'account_deleted');
}

export function CodeEntryScreen({ route }: RootStackScreenProps<'CodeEntry'>) {
  const { email } = route.params;
  const [code, setCode] = useState('');
  const verification = useVerifyCode();

  function submitCode(completeCode: string) {
    verification.mutate(
      { email, code: completeCode },
      {
        onError: (error) => {
          if (isCodeRefused(error)) setCode('');
        },
      },
    );
  }

  function changeCode(nextCode: string) {
    if (verification.isPending) return;
    setCode(nextCode);
    if (nextCode.length === INPUT_LIMITS.signInCodeLength) submitCode(nextCode);
    else verification.reset();
  }

  return (
    <Screen header={<StackHeader />}>
      <AppText role="heading" variant="title">
        Code on its way
      </AppText>
      <AppText color="onSurfaceVariant" style={styles.instructions}>
        Enter the six digits we sent to <AppText variant="bodyStrong">{email}</AppText>.{'\n'}They
        work for {INPUT_LIMITS.signInCodeLifetimeMin} minutes.
      </AppText>
      <CodeInput code={code} isInvalid={isCodeRefused(verification.error)} onChange={changeCode} />
      {verification.error && <FieldError message={getErrorWording(verification.error).message} />}
      {code.length === INPUT_LIMITS.signInCodeLength && (
        <Button
          label={verification.isError ? 'Try again' : 'Checking code'}
          isLoading={!verification.isError}
          onPress={() => submitCode(code)}
        />
      )}
      <ResendCode
        email={email}
        isMailReceived={code !== '' || verification.isError}
        onResent={() => changeCode('')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  instructions: { marginBottom: spacing.md },
});
