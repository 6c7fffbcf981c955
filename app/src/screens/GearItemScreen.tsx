import type { ReactElement } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SignInOffer } from '@components/account/SignInOffer';
import { Card } from '@components/common/Card';
import { ScreenFrame } from '@components/common/ScreenFrame';
import { Words } from '@components/common/Words';
import { GearForm } from '@components/gear/GearForm';
import { NEW_GEAR, type ScreenProps } from '@navigators/routes';
import { selectProfile } from '@store/account/selectors';
import { selectGearList } from '@store/gear/selectors';
import { useWindSelector } from '@store/hooks';

/** Holds the item as it was found, so that what is typed outlasts a sync or a trip to Sign-in. */
const OpenedItem = ({ itemId }: { itemId: string }): ReactElement => {
  const { t } = useTranslation('gear');
  const listed = useWindSelector(selectGearList).find(
    ({ id }) => id === itemId
  );
  const [item, setItem] = useState(listed);
  if (listed && !item) setItem(listed);

  return item || itemId === NEW_GEAR ? (
    <GearForm item={item} />
  ) : (
    <Card>
      <Words size={16}>{t('notListed')}</Words>
    </Card>
  );
};

export const GearItemScreen = ({
  route: {
    params: { itemId },
  },
}: ScreenProps<'GearItem'>): ReactElement => {
  const { t } = useTranslation('gear');
  const { ownerId, user } = useWindSelector(selectProfile);
  return (
    <ScreenFrame title={t(itemId === NEW_GEAR ? 'add' : 'edit')}>
      {!user && <SignInOffer />}
      {ownerId !== null && <OpenedItem key={ownerId} itemId={itemId} />}
    </ScreenFrame>
  );
};
