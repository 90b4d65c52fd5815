import {createStackNavigator} from '@react-navigation/stack';
import {useReducedMotion} from '../hooks/useReducedMotion';
import {ScreenErrorBoundary} from './ScreenErrorBoundary';

const Stack = createStackNavigator();

const cardStyle = {flex: 1};

// A link to another item opens a new screen, so that no state carries over from the current one.
function getItemId({params = {}}) {
  return (
    params.taskId ?? params.reportId ?? params.facilityId ?? params.alertId
  );
}

function renderScreenLayout({children}) {
  return <ScreenErrorBoundary>{children}</ScreenErrorBoundary>;
}

/** A stack of `screens`, an object of components by route name. The first is the initial route. */
export function ScreenStack({screens}) {
  const animation = useReducedMotion() ? 'none' : 'default';

  return (
    <Stack.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={{headerShown: false, animation, cardStyle}}>
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component}
          getId={getItemId}
        />
      ))}
    </Stack.Navigator>
  );
}
