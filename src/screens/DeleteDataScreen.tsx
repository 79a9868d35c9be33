import { useState } from 'react';

import { ExportRow } from '@/components/profile/ExportRow';
import { TopicList, type Topic } from '@/components/profile/TopicList';
import {
  AppText,
  Button,
  ListGroup,
  Screen,
  Section,
  StackHeader,
  TextField,
} from '@/components/ui';
import { useDeleteAccount } from '@/hooks/useDeleteAccount';
import { getErrorWording } from '@/lib/api/errorWording';
import { DELETE_CONFIRMATION_WORD, isDeleteConfirmed } from '@/lib/forms/accountForms';

const CONSEQUENCES: Topic[] = [
  {
    icon: 'trash',
    title: 'Everything goes',
    text: 'Your profile and every video, result and tracked fix, with any clips waiting on this phone.',
  },
  {
    icon: 'log-out',
    title: 'Sign-in stops at once',
    text: 'You are signed out on every phone. This address stays blocked for up to 30 days.',
  },
];

export function DeleteDataScreen() {
  const [confirmation, setConfirmation] = useState('');
  const deletion = useDeleteAccount();

  const footer = (
    <>
      <TextField
        label={`Type ${DELETE_CONFIRMATION_WORD} to confirm`}
        value={confirmation}
        onChangeText={setConfirmation}
        error={deletion.error ? getErrorWording(deletion.error).message : undefined}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Button
        label="Delete everything"
        variant="danger"
        disabled={!isDeleteConfirmed(confirmation)}
        isLoading={deletion.isPending}
        onPress={() => deletion.mutate()}
      />
    </>
  );

  return (
    <Screen header={<StackHeader title="Delete my data" />} footer={footer}>
      <AppText role="heading" variant="heading">
        This cannot be undone
      </AppText>
      <TopicList topics={CONSEQUENCES} tone="error" />
      <Section label="Want a copy first?">
        <ListGroup>
          <ExportRow />
        </ListGroup>
      </Section>
    </Screen>
  );
}
