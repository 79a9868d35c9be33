import { useIsRestoring } from '@tanstack/react-query';

import { BackgroundSync } from '@/components/BackgroundSync';
import { useProfile } from '@/hooks/useProfile';
import { DeleteDataScreen } from '@/screens/DeleteDataScreen';
import { EditProfileScreen } from '@/screens/EditProfileScreen';
import { LaunchScreen } from '@/screens/LaunchScreen';
import { OnboardingScreen } from '@/screens/OnboardingScreen';
import { PrivacyScreen } from '@/screens/PrivacyScreen';
import { ScoringScreen } from '@/screens/ScoringScreen';

import { captureScreens } from './captureScreens';
import { resultScreens } from './resultScreens';
import { RootStack } from './RootStack';
import { StackContainer } from './StackContainer';
import { TabNavigator } from './TabNavigator';

export function SignedInNavigator() {
  const isRestoringCache = useIsRestoring();
  const { displayName } = useProfile();

  if (isRestoringCache) return <LaunchScreen />;

  return (
    <>
      <BackgroundSync />
      <StackContainer>
        {displayName === null ? (
          <RootStack.Screen name="Onboarding" component={OnboardingScreen} />
        ) : (
          <>
            <RootStack.Screen name="Tabs" component={TabNavigator} />
            {captureScreens}
            {resultScreens}
            <RootStack.Screen name="EditProfile" component={EditProfileScreen} />
            <RootStack.Screen name="Scoring" component={ScoringScreen} />
            <RootStack.Screen name="Privacy" component={PrivacyScreen} />
            <RootStack.Screen name="DeleteData" component={DeleteDataScreen} />
          </>
        )}
      </StackContainer>
    </>
  );
}
