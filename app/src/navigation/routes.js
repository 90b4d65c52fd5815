import {HomeAreaScreen} from '../screens/areas/HomeAreaScreen';
import {ScheduleAreaScreen} from '../screens/areas/ScheduleAreaScreen';
import {AlertDetailScreen} from '../screens/emergency/AlertDetailScreen';
import {EmergencyScreen} from '../screens/emergency/EmergencyScreen';
import {FacilitiesScreen} from '../screens/facilities/FacilitiesScreen';
import {FacilityDetailScreen} from '../screens/facilities/FacilityDetailScreen';
import {RateFacilityScreen} from '../screens/facilities/RateFacilityScreen';
import {HomeScreen} from '../screens/home/HomeScreen';
import {AboutScreen} from '../screens/me/AboutScreen';
import {DeleteDataScreen} from '../screens/me/DeleteDataScreen';
import {MeScreen} from '../screens/me/MeScreen';
import {ProfileScreen} from '../screens/me/ProfileScreen';
import {SettingsScreen} from '../screens/me/SettingsScreen';
import {PhotoViewerScreen} from '../screens/media/PhotoViewerScreen';
import {NotificationsScreen} from '../screens/notifications/NotificationsScreen';
import {OnboardingScreen} from '../screens/onboarding/OnboardingScreen';
import {OutboxScreen} from '../screens/outbox/OutboxScreen';
import {MyReportsScreen} from '../screens/reports/MyReportsScreen';
import {NewReportScreen} from '../screens/reports/NewReportScreen';
import {PickLocationScreen} from '../screens/reports/PickLocationScreen';
import {ReportDetailScreen} from '../screens/reports/ReportDetailScreen';
import {ScheduleScreen} from '../screens/schedule/ScheduleScreen';
import {ShiftScreen} from '../screens/shifts/ShiftScreen';
import {SignInScreen} from '../screens/signIn/SignInScreen';
import {VerifyCodeScreen} from '../screens/signIn/VerifyCodeScreen';
import {TaskDetailScreen} from '../screens/tasks/TaskDetailScreen';
import {TaskListScreen} from '../screens/tasks/TaskListScreen';

export const onboardingScreens = {Onboarding: OnboardingScreen};

export const signInScreens = {
  SignIn: SignInScreen,
  VerifyCode: VerifyCodeScreen,
  Emergency: EmergencyScreen,
};

const meTab = {
  name: 'MeTab',
  titleKey: 'tabs.me',
  icon: 'user',
  screens: {Me: MeScreen, Settings: SettingsScreen, About: AboutScreen},
};

/** Each tab has a stack of `screens`. `isRaised` draws its icon as the large round button. */
export const citizenTabs = [
  {
    name: 'HomeTab',
    titleKey: 'tabs.home',
    icon: 'house',
    screens: {Home: HomeScreen},
  },
  {
    name: 'ReportTab',
    titleKey: 'tabs.report',
    icon: 'camera',
    isRaised: true,
    screens: {NewReport: NewReportScreen},
  },
  {
    name: 'FacilitiesTab',
    titleKey: 'tabs.facilities',
    icon: 'map-pin',
    screens: {Facilities: FacilitiesScreen},
  },
  {
    name: 'ScheduleTab',
    titleKey: 'tabs.schedule',
    icon: 'calendar-days',
    screens: {Schedule: ScheduleScreen, ScheduleArea: ScheduleAreaScreen},
  },
  meTab,
];

export const workerTabs = [
  {
    name: 'TasksTab',
    titleKey: 'tabs.tasks',
    icon: 'clipboard-list',
    screens: {TaskList: TaskListScreen},
  },
  {
    name: 'ShiftTab',
    titleKey: 'tabs.shift',
    icon: 'clock',
    screens: {Shift: ShiftScreen},
  },
  meTab,
];

/** Screens that cover the tab bar, and that every signed-in screen can open. */
export const detailScreens = {
  MyReports: MyReportsScreen,
  ReportDetail: ReportDetailScreen,
  PickLocation: PickLocationScreen,
  TaskDetail: TaskDetailScreen,
  PhotoViewer: PhotoViewerScreen,
  Outbox: OutboxScreen,
  Notifications: NotificationsScreen,
  FacilityDetail: FacilityDetailScreen,
  RateFacility: RateFacilityScreen,
  HomeArea: HomeAreaScreen,
  Emergency: EmergencyScreen,
  AlertDetail: AlertDetailScreen,
  Profile: ProfileScreen,
  DeleteData: DeleteDataScreen,
};
