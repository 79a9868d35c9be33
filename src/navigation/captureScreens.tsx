import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import type { ClipInspection, EditedClip } from '@/lib/clips/types';
import type { PracticeSettings } from '@/lib/practice/types';
import { CameraScreen } from '@/screens/CameraScreen';
import { PracticeScreen } from '@/screens/PracticeScreen';
import { PracticeSetupScreen } from '@/screens/PracticeSetupScreen';
import { ProcessingScreen } from '@/screens/ProcessingScreen';
import { SetupScreen } from '@/screens/SetupScreen';
import { TrimScreen } from '@/screens/TrimScreen';

import { RootStack } from './RootStack';

export type CaptureStackParamList = {
  Camera: undefined;
  /** A clip that was just imported, or one whose edits Setup wants changed. */
  Trim: ClipInspection | EditedClip;
  /** editedClip is uploaded. analysisId names an earlier submission of the same throw. */
  Setup:
    | { editedClip: EditedClip; analysisId?: string }
    | { editedClip?: EditedClip; analysisId: string };
  Processing: { analysisId: string };
  PracticeSetup: undefined;
  Practice: PracticeSettings;
};

const CAMERA_OPTIONS: NativeStackNavigationOptions = {
  orientation: 'all',
  animation: 'fade',
  gestureEnabled: false,
};

export const captureScreens = (
  <>
    <RootStack.Screen name="Camera" component={CameraScreen} options={CAMERA_OPTIONS} />
    {/* The back swipe starts where the start handle is. */}
    <RootStack.Screen name="Trim" component={TrimScreen} options={{ gestureEnabled: false }} />
    <RootStack.Screen name="Setup" component={SetupScreen} />
    <RootStack.Screen name="Processing" component={ProcessingScreen} />
    <RootStack.Screen name="PracticeSetup" component={PracticeSetupScreen} />
    <RootStack.Screen name="Practice" component={PracticeScreen} options={CAMERA_OPTIONS} />
  </>
);
