import { StyleSheet } from 'react-native';

import { AppText, Button, ErrorBanner } from '@/components/ui';
import { useToast } from '@/contexts/ToastContext';
import { useRequestCode } from '@/hooks/useRequestCode';
import { useResendCountdown } from '@/hooks/useResendCountdown';
import { formatTimecode } from '@/utils/clipFormat';
import { spacing } from '@/utils/theme';

interface ResendCodeProps {
  email: string;
  /** Hides the advice on finding the mail. */
  isMailReceived: boolean;
  onResent: () => void;
}

export function ResendCode({ email, isMailReceived, onResent }: ResendCodeProps) {
  const showToast = useToast();
  const codeRequest = useRequestCode();
  const { remainingSec, restartCountdown } = useResendCountdown();

  function handleResent() {
    restartCountdown();
    showToast('New code sent');
    onResent();
  }

  if (remainingSec > 0) {
    return (
      <AppText variant="detail" color="onSurfaceVariant" align="center" style={styles.countdown}>
        Resend in {formatTimecode(remainingSec)}
      </AppText>
    );
  }
  return (
    <>
      <Button
        label="Resend code"
        variant="secondary"
        isLoading={codeRequest.isPending}
        onPress={() => codeRequest.mutate({ email }, { onSuccess: handleResent })}
        style={styles.button}
      />
      <ErrorBanner error={codeRequest.error} />
      {!isMailReceived && (
        <AppText variant="detail" color="onSurfaceVariant" align="center">
          Nothing yet? Look in your junk folder too.
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.xs },
  countdown: { marginTop: spacing.md, fontVariant: ['tabular-nums'] },
});
