import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { IsoDate } from '@/lib/dates';
import type { ThemeSortOrder } from '@/lib/themeHistory';

export type TabParamList = Record<'Home' | 'Log' | 'Stats' | 'Registry' | 'Settings', undefined>;

/** An editor without the id of a stored record creates a new one. */
export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  PracticeEditor: { practiceId?: string; date?: IsoDate; themeText?: string };
  PracticePage: { practiceId: string };
  Review: { practiceId: string };
  /** Without `practiceId`, the Quick suburi of `date`, which defaults to today. */
  Suburi: { practiceId?: string; date?: IsoDate };
  JigeikoList: { practiceId: string };
  JigeikoEditor: { practiceId: string; jigeikoId: string };
  /** Links the chosen workout to `practiceId` when it is present. */
  WorkoutImport: { practiceId?: string };
  ThemeList: { sortOrder: ThemeSortOrder };
  ThemeHistory: { text: string };
  ThemeRename: { text: string };
  LongTermThemes: undefined;
  LongTermThemeEditor: { themeId?: string };
  MatchEditor: { matchId?: string };
  BoutEditor: { matchId: string; boutId?: string };
  GradingEditor: { gradingId?: string };
  PersonDetail: { personId: string };
  PersonEditor: { personId: string; initialName?: string };
  DojoDetail: { dojoId: string };
  DojoEditor: { dojoId: string; initialName?: string };
  RankEditor: undefined;
  WorkoutTypes: undefined;
  SuburiTypes: undefined;
  SuburiTypeEditor: { typeId?: string };
  Privacy: undefined;
};

export type ScreenProps<RouteName extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  RouteName
>;

// Types useNavigation in every layer.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
