import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { GameType } from './learner';

export type TabParamList = {
  Home: undefined;
  Topics: undefined;
  Games: undefined;
  Search: undefined;
  Profile: undefined;
};

export type DocumentName = 'terms' | 'privacy' | 'disclaimer' | 'credits';

export type RootStackParamList = {
  Onboarding: undefined;
  CatalogDownload: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Session: { topicId?: string };
  LimitReached: undefined;
  Paywall: undefined;
  TopicDetail: { topicId: string };
  TermDetail: { termId: string };
  Game: { gameType: GameType };
  Progress: undefined;
  Backup: undefined;
  Document: { name: DocumentName };
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}
