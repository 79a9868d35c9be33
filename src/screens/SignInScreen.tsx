import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { SignInBackdrop } from '@/components/auth/SignInBackdrop';
import { AppText, Banner, Button, FormTextField, Logo, Screen } from '@/components/ui';
import { useAuth } from '@/contexts/AuthContext';
import { DarkTheme } from '@/contexts/ThemeContext';
import { useRequestCode } from '@/hooks/useRequestCode';
import { hasErrorCode } from '@/lib/api/ApiError';
import { ERROR_WORDING, getErrorWording } from '@/lib/api/errorWording';
import type { CodeRequest } from '@/lib/api/types';
import { INVALID_EMAIL_MESSAGE, signInFormSchema } from '@/lib/forms/accountForms';
import type { RootStackScreenProps } from '@/navigation/types';
import { spacing } from '@/utils/theme';

function getRequestErrorMessage(error: Error): string {
  return hasErrorCode(error, 'invalid_request')
    ? INVALID_EMAIL_MESSAGE
    : getErrorWording(error).message;
}

export function SignInScreen({ navigation }: RootStackScreenProps<'SignIn'>) {
  const { state } = useAuth();
  const endedSession = state.status === 'signedOut' ? state.endedSession : undefined;
  const isSessionExpired = endedSession?.reason === 'unauthorised';
  const codeRequest = useRequestCode();
  const { control, handleSubmit, setError } = useForm<CodeRequest>({
    resolver: zodResolver(signInFormSchema),
    defaultValues: { email: isSessionExpired ? endedSession.email : '' },
  });

  const sendCode = handleSubmit(({ email }) => {
    if (codeRequest.isPending) return;
    codeRequest.mutate(
      { email },
      {
        onSuccess: () => navigation.navigate('CodeEntry', { email }),
        onError: (error) => setError('email', { message: getRequestErrorMessage(error) }),
      },
    );
  });

  // The form is the footer, so that it stays in view above the keyboard.
  const form = (
    <>
      <FormTextField
        control={control}
        name="email"
        label="E-mail"
        placeholder="you@example.com"
        keyboardType="email-address"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={sendCode}
      />
      <Button label="Send code" isLoading={codeRequest.isPending} onPress={sendCode} />
      <AppText variant="detail" color="onHeroVariant" align="center" style={styles.hint}>
        No password. We e-mail you a six-digit code.
      </AppText>
    </>
  );

  return (
    <DarkTheme>
      <Screen backdrop={<SignInBackdrop />} footer={form} contentStyle={styles.content}>
        <Logo />
        <AppText role="heading" variant="display" color="onHero">
          Sectorline
        </AppText>
        <AppText variant="lead" color="onHeroVariant" style={styles.tagline}>
          Film a throw. Know what to fix before your next one.
        </AppText>
        {isSessionExpired && <Banner tone="warning" icon="time" {...ERROR_WORDING.unauthorised} />}
        {endedSession?.reason === 'account_deleted' && (
          <Banner
            tone="success"
            icon="checkmark-circle"
            title="Your account has been deleted"
            message="We're erasing your throws, videos and profile now."
          />
        )}
      </Screen>
    </DarkTheme>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'flex-end', gap: spacing.sm, paddingTop: spacing.lg },
  tagline: { maxWidth: 320, marginBottom: spacing.lg },
  hint: { marginBottom: spacing.md },
});
