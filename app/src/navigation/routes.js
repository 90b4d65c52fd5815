import {HomeScreen} from '../screens/home/HomeScreen';
import {MeScreen} from '../screens/me/MeScreen';
import {NotificationsScreen} from '../screens/notifications/NotificationsScreen';
import {OnboardingScreen} from '../screens/onboarding/OnboardingScreen';
import {SignInScreen} from '../screens/signIn/SignInScreen';
import {VerifyCodeScreen} from '../screens/signIn/VerifyCodeScreen';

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
  meTab,
];

export const workerTabs = [meTab];

/** Screens that cover the tab bar, and that every signed-in screen can open. */
export const detailScreens = {Notifications: NotificationsScreen};
