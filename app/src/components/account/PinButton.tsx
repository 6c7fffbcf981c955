import { useNavigation } from '@react-navigation/native';
import { type ComponentProps, type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@components/common/ActionButton';
import { DOUBLE_TAP_MS } from '@components/common/doubleTap';
import type { WindNavigation } from '@navigators/routes';
import { selectUser } from '@store/account/selectors';
import { chooseHome } from '@store/account/syncAccount';
import { useWindDispatch, useWindSelector } from '@store/hooks';
import { selectHomeStationId } from '@store/tracking/selectors';

type Props = Pick<ComponentProps<typeof ActionButton>, 'kind' | 'style'> & {
  stationId: string;
  onChosen?: () => void;
};

/** Pins a station as home, by way of Sign-in when need be, or unpins it. */
export const PinButton = ({
  stationId,
  onChosen,
  ...look
}: Props): ReactElement => {
  const { t } = useTranslation('account');
  const dispatch = useWindDispatch();
  const navigation = useNavigation<WindNavigation>();
  const user = useWindSelector(selectUser);
  const isHome = useWindSelector(selectHomeStationId) === stationId;
  const chosenAt = useRef(0);

  const choose = (): void => {
    if (Math.abs(Date.now() - chosenAt.current) < DOUBLE_TAP_MS) return;
    chosenAt.current = Date.now();
    onChosen?.();
    if (isHome) dispatch(chooseHome(null));
    else if (user) dispatch(chooseHome(stationId));
    else navigation.navigate('SignIn', { pin: stationId });
  };
  return (
    <ActionButton
      {...look}
      {...(isHome && { kind: 'outlined' })}
      title={t(isHome ? 'unpin' : 'pin')}
      onPress={choose}
    />
  );
};
