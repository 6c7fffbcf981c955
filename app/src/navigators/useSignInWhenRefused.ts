import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect } from 'react';

import { selectSessionRefused } from '@store/account/selectors';
import { useWindSelector } from '@store/hooks';

import type { WindRoutes } from './routes';

/** A 401 opens Sign-in over whatever the rider was doing. */
export const useSignInWhenRefused = (
  navigation: NavigationContainerRefWithCurrent<WindRoutes>,
  isReady: boolean
): void => {
  const refused = useWindSelector(selectSessionRefused);
  useEffect(() => {
    if (refused && isReady) navigation.navigate('SignIn');
  }, [isReady, navigation, refused]);
};
