import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {RecordType} from '../api/types';
import type {AccountRoutes} from './accountRoutes';
import type {DoseRoutes} from './doseRoutes';
import type {FamilyRoutes} from './familyRoutes';
import type {InsightRoutes} from './insightRoutes';
import type {MedicineFormRoutes} from './medicineFormRoutes';
import type {MedicineRoutes} from './medicineRoutes';
import type {PageRoutes} from './pageRoutes';
import type {RecordRoutes} from './recordRoutes';
import type {ReminderRoutes} from './reminderRoutes';
import type {SyncRoutes} from './syncRoutes';

export type TabRoutes = {
  Home: undefined;
  Reminders: {tab: 'today' | 'upcoming' | 'history'} | undefined;
  Medicines: undefined;
  Records: {type: RecordType} | undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
} & AccountRoutes &
  DoseRoutes &
  FamilyRoutes &
  InsightRoutes &
  MedicineFormRoutes &
  MedicineRoutes &
  PageRoutes &
  RecordRoutes &
  ReminderRoutes &
  SyncRoutes;

export type ScreenProps<RouteName extends keyof RootRoutes> =
  NativeStackScreenProps<RootRoutes, RouteName>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
