import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { MaterialCode } from '@/stains/interfaces/codes.interface';

export type TabParamList = {
  Home: undefined;
  Library: undefined;
  History: undefined;
  Favourites: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Triage: undefined;
  CareLabel: undefined;
  StainObservations: undefined;
  UnsavedAdvice: { failure: 'limit_reached' | 'write_failed' };
  /** First action, Resume check, Guide, Result or Stop, as the stored case decides. */
  CaseFlow: { caseId: string };
  CaseDetail: { caseId: string };
  /** material is a fabric that the user chose; guideId is a favourite to preview. */
  Entry: { stainId: string; material?: MaterialCode; guideId?: string };
  Settings: undefined;
  ContentError: undefined;
  /** History with a back button, for when the tabs are unavailable or a draft must be kept. */
  StackedHistory: undefined;
};

export type RootPageProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
