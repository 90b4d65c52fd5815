import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {useCurrentUser} from '../hooks/useCurrentUser';
import {citizenTabs, workerTabs} from './routes';
import {ScreenStack} from './ScreenStack';
import {TabBar} from './TabBar';

const Tabs = createBottomTabNavigator();

function renderTabBar(props) {
  return <TabBar {...props} />;
}

/** The tabs of the user's role, each with its own stack. Supervisors and admins get the citizen's. */
export function MainTabs() {
  const {t} = useTranslation();
  const tabs = useCurrentUser().role === 'worker' ? workerTabs : citizenTabs;

  return (
    <Tabs.Navigator screenOptions={{headerShown: false}} tabBar={renderTabBar}>
      {tabs.map(({name, titleKey, icon, isRaised, screens}) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{title: t(titleKey), icon, isRaised}}>
          {() => <ScreenStack screens={screens} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
