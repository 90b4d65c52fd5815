import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import {useTheme} from 'styled-components/native';
import {SignedInServices} from '../components/session/SignedInServices';
import {selectIsOnboarded} from '../store/preferencesSlice';
import {selectIsSignedIn, selectUser} from '../store/sessionSlice';
import {MainTabs} from './MainTabs';
import {detailScreens, onboardingScreens, signInScreens} from './routes';
import {ScreenStack} from './ScreenStack';
import {useDeepLinks} from './useDeepLinks';

const signedInScreens = {Tabs: MainTabs, ...detailScreens};

/** Shows onboarding, sign-in or the signed-in screens, whichever the session calls for. */
export function RootNavigator() {
  const {colors} = useTheme();
  const navigationRef = useNavigationContainerRef();
  const [routeNames, setRouteNames] = useState([]);
  const isOnboarded = useSelector(selectIsOnboarded);
  const isSignedIn = useSelector(selectIsSignedIn);
  const userId = useSelector(state => selectUser(state)?.id);
  const signedOutScreens = isOnboarded ? signInScreens : onboardingScreens;
  const updateRouteNames = () =>
    setRouteNames(navigationRef.getRootState()?.routeNames ?? []);

  useDeepLinks(navigationRef, routeNames.includes('Tabs'));

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{
        ...DarkTheme,
        colors: {...DarkTheme.colors, background: colors.background},
      }}
      documentTitle={{enabled: false}}
      onReady={updateRouteNames}
      onStateChange={updateRouteNames}>
      {isSignedIn && <SignedInServices />}
      {/* The key unmounts a user's screens at sign-out, before a transition can render them with no user. */}
      <ScreenStack
        key={userId}
        screens={isSignedIn ? signedInScreens : signedOutScreens}
      />
    </NavigationContainer>
  );
}
