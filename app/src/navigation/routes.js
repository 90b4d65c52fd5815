import {HomeScreen} from '../screens/home/HomeScreen';
import {MeScreen} from '../screens/me/MeScreen';
import {PhotoViewerScreen} from '../screens/media/PhotoViewerScreen';
import {NotificationsScreen} from '../screens/notifications/NotificationsScreen';
import {OnboardingScreen} from '../screens/onboarding/OnboardingScreen';
import {OutboxScreen} from '../screens/outbox/OutboxScreen';
import {MyReportsScreen} from '../screens/reports/MyReportsScreen';
import {NewReportScreen} from '../screens/reports/NewReportScreen';
import {ReportDetailScreen} from '../screens/reports/ReportDetailScreen';
import {ShiftScreen} from '../screens/shifts/ShiftScreen';
import {SignInScreen} from '../screens/signIn/SignInScreen';
import {VerifyCodeScreen} from '../screens/signIn/VerifyCodeScreen';
import {TaskDetailScreen} from '../screens/tasks/TaskDetailScreen';
import {TaskListScreen} from '../screens/tasks/TaskListScreen';

export const onboardingScreens = {Onboarding: OnboardingScreen};

export const signInScreens = {
  SignIn: SignInScreen,
  VerifyCode: VerifyCodeScreen,
};

const meTab = {
  name: 'MeTab',
  titleKey: 'tabs.me',
  icon: 'user',
  screens: {Me: MeScreen},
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
  TaskDetail: TaskDetailScreen,
  PhotoViewer: PhotoViewerScreen,
  Outbox: OutboxScreen,
  Notifications: NotificationsScreen,
};
