import { GEAR_LIMIT } from '@livewind/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@components/common/ActionButton';
import { ButtonRow } from '@components/common/ButtonRow';
import { Card } from '@components/common/Card';
import { Trouble } from '@components/common/Trouble';
import { changeGear } from '@store/gear/changeGear';
import { selectGearIsFull } from '@store/gear/selectors';
import { type GearRefusal, refusalDismissed } from '@store/gear/slice';
import { useWindDispatch, useWindSelector } from '@store/hooks';
import { gearText } from '@utils/gearText';

/** A change that the server would not take, kept until the rider has dealt with it. */
export const RefusedGear = ({ item, why }: GearRefusal): ReactElement => {
  const { t } = useTranslation(['gear', 'wind']);
  const dispatch = useWindDispatch();
  const isFull = useWindSelector(selectGearIsFull);
  return (
    <Card>
      <Trouble
        text={t('refused', {
          item: [gearText(item), item.label].filter(Boolean).join(', '),
          why: t(why, { limit: GEAR_LIMIT }),
        })}
      />
      <ButtonRow>
        <ActionButton
          kind="outlined"
          title={t('wind:retry')}
          disabled={why === 'overLimit' && isFull}
          onPress={() => dispatch(changeGear(item.id, item))}
        />
        <ActionButton
          kind="outlined"
          title={t('discard')}
          onPress={() => dispatch(refusalDismissed(item.id))}
        />
      </ButtonRow>
    </Card>
  );
};
