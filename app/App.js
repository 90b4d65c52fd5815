import {colors} from '@saaf/design-tokens';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {AppProviders} from './src/components/AppProviders';
import {RootNavigator} from './src/navigation/RootNavigator';

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: colors.default.background},
});

/** @param {{device: import('./src/services/deviceServices').Device}} props */
export default function App({device}) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <AppProviders device={device}>
        <RootNavigator />
      </AppProviders>
    </GestureHandlerRootView>
  );
}
