import {
  DarkTheme,
  DefaultTheme,
  type LinkingOptions,
  NavigationContainer,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StatusBar, StyleSheet } from 'react-native';

import { usePalette } from '@assets/theme';
import { LiveMapScreen } from '@screens/LiveMapScreen';
import { ReplayScreen } from '@screens/ReplayScreen';
import { StationDetailScreen } from '@screens/StationDetailScreen';

import type { WindRoutes } from './routes';

const Stack = createStackNavigator<WindRoutes>();

const LINKS: LinkingOptions<WindRoutes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    initialRouteName: 'Map',
    screens: {
      Map: '',
      Station: 'spot/:stationId',
      Replay: 'playback',
    },
  },
};

/** The back swipe starts left of the chart, so that it never takes a drag of the crosshair. */
const BACK_SWIPE_EDGE = 24;

export const WindStack = (): ReactElement => {
  const { t } = useTranslation();
  const { isDark, screen, card, text, action, border } = usePalette();
  const base = isDark ? DarkTheme : DefaultTheme;
  const theme = {
    ...base,
    colors: {
      ...base.colors,
      background: screen,
      card,
      text,
      primary: action,
      border,
    },
  };
  return (
    <NavigationContainer
      theme={theme}
      linking={LINKS}
      documentTitle={{
        formatter: (options) =>
          [options?.title, t('appName')].filter(Boolean).join(' · '),
      }}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          gestureResponseDistance: BACK_SWIPE_EDGE,
          cardStyle: styles.card,
        }}>
        <Stack.Screen name="Map" component={LiveMapScreen} />
        <Stack.Screen name="Station" component={StationDetailScreen} />
        <Stack.Screen name="Replay" component={ReplayScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
};

const styles = StyleSheet.create({ card: { flex: 1 } });
