import {
  useIsFocused,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import type { ScreenProps } from '@navigators/routes';

type OnMap = ScreenProps<'Map'>;

interface HomePicking {
  picksHome: boolean;
  startPicking: () => void;
  stopPicking: () => void;
}

/** The Map's mode for picking a home spot. Android's back button ends it, and not the app. */
export const useHomePicking = (onSwitch: () => void): HomePicking => {
  const navigation = useNavigation<OnMap['navigation']>();
  const picksHome = useRoute<OnMap['route']>().params?.pick === 'home';
  const takesBack = useIsFocused() && picksHome && Platform.OS === 'android';
  useEffect(() => {
    if (!takesBack) return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      navigation.setParams({ pick: undefined });
      return true;
    });
    return () => back.remove();
  }, [navigation, takesBack]);

  const switchTo = (pick?: 'home') => (): void => {
    onSwitch();
    navigation.setParams({ pick });
  };
  return { picksHome, startPicking: switchTo('home'), stopPicking: switchTo() };
};
