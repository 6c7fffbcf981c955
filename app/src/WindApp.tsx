import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';

import type { Stores } from '@store/index';

import { ForegroundWork } from './ForegroundWork';
import { Screens } from './launchOrder/Screens';
import { WatchFeeder } from './watchLink/WatchFeeder';

export const WindApp = ({ store, persistor }: Stores): ReactElement => (
  <GestureHandlerRootView style={styles.root}>
    <SafeAreaProvider>
      <Provider store={store}>
        <PersistGate persistor={persistor}>
          <ForegroundWork />
          <WatchFeeder />
          <Screens />
        </PersistGate>
      </Provider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

const styles = StyleSheet.create({ root: { flex: 1 } });
