import { useNavigation } from '@react-navigation/native';

import { Button, EmptyState, Screen, StackHeader } from '@/components/ui';
import type { ErrorWording } from '@/lib/api/errorWording';

export function UnusableClip(wording: ErrorWording) {
  const navigation = useNavigation();
  return (
    <Screen
      header={<StackHeader />}
      footer={<Button label="Try another clip" onPress={navigation.goBack} />}
    >
      <EmptyState icon="film" tone="error" {...wording} />
    </Screen>
  );
}
