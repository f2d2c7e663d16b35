import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccountParamList } from './routes/account';
import type { CycleParamList } from './routes/cycle';
import type { EmbryoParamList } from './routes/embryo';
import type { InsightParamList } from './routes/insight';
import type { MeParamList } from './routes/me';
import type { MedicationParamList } from './routes/medication';
import type { MoodParamList } from './routes/mood';
import type { ReminderParamList } from './routes/reminder';
import type { ResultParamList } from './routes/result';
import type { ScanParamList } from './routes/scan';

export type TabParamList = {
  Today: undefined;
  Cycle: undefined;
  Meds: undefined;
  Data: undefined;
  Me: undefined;
};

export type RootParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AccountParamList &
  CycleParamList &
  EmbryoParamList &
  InsightParamList &
  MeParamList &
  MedicationParamList &
  MoodParamList &
  ReminderParamList &
  ResultParamList &
  ScanParamList;

export type ScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;

type AppParamList = RootParamList;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends AppParamList {}
  }
}
