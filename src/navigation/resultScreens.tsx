import type { ThrowEvent } from '@/lib/api/types';
import { ComparePickerScreen } from '@/screens/ComparePickerScreen';
import { CompareScreen } from '@/screens/CompareScreen';
import { EditAnalysisScreen } from '@/screens/EditAnalysisScreen';
import { ResultScreen } from '@/screens/ResultScreen';

import { RootStack } from './RootStack';

export type ResultStackParamList = {
  Result: { analysisId: string };
  EditAnalysis: { analysisId: string };
  ComparePicker: { analysisId: string; videoId: string; event: ThrowEvent };
  Compare: { analysisId: string; otherAnalysisId: string };
};

export const resultScreens = (
  // On iOS 26, a swipe anywhere goes back by default, which would take over the scrubber's drag.
  <RootStack.Group screenOptions={{ fullScreenGestureEnabled: false }}>
    <RootStack.Screen name="Result" component={ResultScreen} />
    <RootStack.Screen name="EditAnalysis" component={EditAnalysisScreen} />
    <RootStack.Screen name="ComparePicker" component={ComparePickerScreen} />
    <RootStack.Screen name="Compare" component={CompareScreen} />
  </RootStack.Group>
);
