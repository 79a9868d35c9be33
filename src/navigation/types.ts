import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { CaptureStackParamList } from './captureScreens';
import type { ResultStackParamList } from './resultScreens';

export type TabParamList = {
  Analyse: undefined;
  History: undefined;
  Progress: undefined;
  Profile: undefined;
};

type AccountStackParamList = {
  SignIn: undefined;
  CodeEntry: { email: string };
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  EditProfile: undefined;
  Scoring: undefined;
  Privacy: undefined;
  DeleteData: undefined;
};

export type RootStackParamList = AccountStackParamList &
  CaptureStackParamList &
  ResultStackParamList;

export type RootStackScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootStackScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}
