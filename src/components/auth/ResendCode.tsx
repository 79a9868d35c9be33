import { StyleSheet } from 'react-native';

import { AppText, Button, ErrorBanner } from '@/components/ui';
import { useToast } from '@/contexts/ToastContext';
import { useRequestCode } from '@/hooks/useRequestCode';
import { useResendCountdown } from '@/hooks/useResendCountdown';
import { spacing } from '@/utils/theme';

interface ResendCodeProps {
  email: string;
  onResent: () => void;
}

function formatCountdown(totalSec: number): string {
  return `${Math.floor(totalSec / 60)}:${String(totalSec % 60).padStart(2, '0')}`;
}

export function ResendCode({ email, onResent }: ResendCodeProps) {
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
      <AppText variant="detail" color="onSurfaceVariant" align="center" style={styles.note}>
        Resend in {formatCountdown(remainingSec)}
      </AppText>
    );
  }
  return (
    <>
      <AppText variant="detail" color="onSurfaceVariant" align="center" style={styles.note}>
        Nothing yet? Look in your junk folder too.
      </AppText>
      <Button
        label="Resend code"
        variant="secondary"
        isLoading={codeRequest.isPending}
        onPress={() => codeRequest.mutate({ email }, { onSuccess: handleResent })}
      />
      <ErrorBanner error={codeRequest.error} />
    </>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: spacing.md, fontVariant: ['tabular-nums'] },
});
