import { GEAR_LIMIT } from '@livewind/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SignInOffer } from '@components/account/SignInOffer';
import { ActionButton } from '@components/common/ActionButton';
import { ScreenFrame } from '@components/common/ScreenFrame';
import { Words } from '@components/common/Words';
import { GearRows } from '@components/gear/GearRows';
import { RefusedGear } from '@components/gear/RefusedGear';
import { NEW_GEAR, type ScreenProps } from '@navigators/routes';
import { selectUser } from '@store/account/selectors';
import {
  selectGearIsFull,
  selectGearList,
  selectGearRefusals,
} from '@store/gear/selectors';
import { useFreshGear } from '@store/gear/useFreshGear';
import { useWindSelector } from '@store/hooks';

export const GearScreen = ({
  navigation,
}: ScreenProps<'Gear'>): ReactElement => {
  const { t } = useTranslation('gear');
  const user = useWindSelector(selectUser);
  const held = useWindSelector(selectGearList).length;
  const isFull = useWindSelector(selectGearIsFull);
  const refusals = useWindSelector(selectGearRefusals);
  useFreshGear();
  const open = (itemId: string): void =>
    navigation.navigate('GearItem', { itemId });

  if (!user) {
    return (
      <ScreenFrame title={t('title')}>
        <SignInOffer />
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame
      title={t('title')}
      subtitle={t('held', { held, limit: GEAR_LIMIT })}>
      <ActionButton
        testID="add-gear"
        title={t('add')}
        disabled={isFull}
        onPress={() => open(NEW_GEAR)}
      />
      {isFull && (
        <Words>{`${t('overLimit', { limit: GEAR_LIMIT })}. ${t('makeRoom')}`}</Words>
      )}
      {refusals.map((refusal) => (
        <RefusedGear key={refusal.item.id} {...refusal} />
      ))}
      <GearRows onOpen={open} />
    </ScreenFrame>
  );
};
