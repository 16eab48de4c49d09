import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ProductId } from '@/stains/interfaces/product.interface';
import type { SubmissionOverrides, TriageDraft } from '@/stains/interfaces/triage.interface';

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
  UnsavedAdvice: { failure: 'limit_reached' | 'write_failed'; overrides: SubmissionOverrides };
  /** First action, Resume check, Guide, Result or Stop, as the stored case decides. */
  CaseFlow: { caseId: string };
  CaseDetail: { caseId: string };
  /** prefill holds the answers that the user gave in a query, a filter or a favourite. */
  Entry: { stainId: string; prefill?: Partial<TriageDraft> };
  /** caseId is the case whose guide follows the availability switch. */
  Product: { productId: ProductId; caseId?: string };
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
