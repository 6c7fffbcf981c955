import {
  DarkTheme,
  DefaultTheme,
  type LinkingOptions,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StatusBar, StyleSheet } from 'react-native';

import { usePalette } from '@assets/theme';
import { GearItemScreen } from '@screens/GearItemScreen';
import { GearScreen } from '@screens/GearScreen';
import { LiveMapScreen } from '@screens/LiveMapScreen';
import { ProfileScreen } from '@screens/ProfileScreen';
import { ReplayScreen } from '@screens/ReplayScreen';
import { SignInScreen } from '@screens/SignInScreen';
import { StationDetailScreen } from '@screens/StationDetailScreen';

import type { WindRoutes } from './routes';
import { useSignInWhenRefused } from './useSignInWhenRefused';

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
      Profile: 'profile',
      Gear: 'gear',
      GearItem: 'gear/:itemId',
      SignIn: 'sign-in',
    },
  },
};

/** The back swipe starts left of the chart, so that it never takes a drag of the crosshair. */
const BACK_SWIPE_EDGE = 24;

interface Props {
  /** A station that the rider tapped while the screens were loading. */
  firstStationId?: string;
}

export const WindStack = ({ firstStationId }: Props): ReactElement => {
  const { t } = useTranslation(['wind', 'account', 'gear']);
  const navigation = useNavigationContainerRef<WindRoutes>();
  const [isReady, setReady] = useState(false);
  useEffect(() => {
    if (isReady && firstStationId)
      navigation.navigate('Station', { stationId: firstStationId });
  }, [firstStationId, isReady, navigation]);
  useSignInWhenRefused(navigation, isReady);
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
      ref={navigation}
      onReady={() => setReady(true)}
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
        <Stack.Screen
          name="Profile"
          component={ProfileScreen}
          options={{ title: t('account:profile') }}
        />
        <Stack.Screen
          name="Gear"
          component={GearScreen}
          options={{ title: t('gear:title') }}
        />
        <Stack.Screen
          name="GearItem"
          component={GearItemScreen}
          options={{ title: t('gear:title') }}
        />
        <Stack.Screen
          name="SignIn"
          component={SignInScreen}
          options={{ title: t('account:signIn') }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
};

const styles = StyleSheet.create({ card: { flex: 1 } });
