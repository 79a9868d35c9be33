import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';

import { createQueryClient } from '@/lib/query/queryClient';
import { CodeEntryScreen } from '@/screens/CodeEntryScreen';
import { SignInScreen } from '@/screens/SignInScreen';

import { RootStack } from './RootStack';
import { StackContainer } from './StackContainer';

export function SignedOutNavigator() {
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <StackContainer>
        <RootStack.Screen name="SignIn" component={SignInScreen} />
        <RootStack.Screen name="CodeEntry" component={CodeEntryScreen} />
      </StackContainer>
    </QueryClientProvider>
  );
}
