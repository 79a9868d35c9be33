import { useState } from 'react';

import { Banner, Dialog, ListRow } from '@/components/ui';
import { useQueueState } from '@/hooks/useQueueState';
import { useSignOut } from '@/hooks/useSignOut';
import { countUnsentClips } from '@/lib/uploadQueue/selectors';
import { formatCount } from '@/utils/labels';

export function SignOutRow() {
  const signOut = useSignOut();
  const unsentClipCount = countUnsentClips(useQueueState());
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  return (
    <>
      <ListRow icon="log-out" label="Sign out" onPress={() => setIsDialogVisible(true)} />
      <Dialog
        isVisible={isDialogVisible}
        title="Sign out?"
        message="Your analysed throws stay in your account. You'll need signal and a new code to sign back in."
        confirmLabel={unsentClipCount > 0 ? 'Sign out anyway' : 'Yes, sign out'}
        cancelLabel="Stay signed in"
        onConfirm={signOut}
        onClose={() => setIsDialogVisible(false)}
      >
        {unsentClipCount > 0 && (
          <Banner
            tone="warning"
            icon="cloud-upload"
            title={`${formatCount(unsentClipCount, 'clip')} not sent yet`}
            message="Unsent clips wait on this phone until you sign in to this account again."
          />
        )}
      </Dialog>
    </>
  );
}
