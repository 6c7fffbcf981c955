import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { usePalette } from '@assets/theme';
import { ActionButton } from '@components/common/ActionButton';
import { ButtonRow } from '@components/common/ButtonRow';
import { Card } from '@components/common/Card';
import { Heading } from '@components/common/Heading';
import { Trouble } from '@components/common/Trouble';
import { Words } from '@components/common/Words';
import { selectProfile, selectSyncFailed } from '@store/account/selectors';
import { chooseHome } from '@store/account/syncAccount';
import { useWindDispatch, useWindSelector } from '@store/hooks';
import { lookUpStation } from '@store/stations/lookUpStation';
import { selectStationsById } from '@store/stations/selectors';

export const HomeSpotCard = ({
  onPick,
}: {
  onPick: () => void;
}): ReactElement => {
  const { t } = useTranslation(['account', 'map']);
  const { quiet } = usePalette();
  const dispatch = useWindDispatch();
  const { homeStationId: id, homeState } = useWindSelector(selectProfile);
  const syncFailed = useWindSelector(selectSyncFailed);
  const station = useWindSelector((state) =>
    id === null ? undefined : selectStationsById(state)[id]
  );
  useEffect(() => {
    // Without its name, the station's id is shown.
    if (id !== null) dispatch(lookUpStation(id)).catch(() => {});
  }, [dispatch, id]);

  return (
    <Card>
      <Heading size={16}>{t('home.title')}</Heading>
      <Words size={16}>{station?.name ?? id ?? t('home.none')}</Words>
      {id !== null && !station?.active && (
        <Words color={quiet}>{t('map:homeInactive')}</Words>
      )}
      {homeState === 'unsent' && syncFailed && (
        <Words color={quiet}>{t('unsent')}</Words>
      )}
      {homeState === 'refused' && <Trouble text={t('home.refused')} />}
      <ButtonRow>
        <ActionButton
          kind="outlined"
          title={t(id === null ? 'home.choose' : 'home.change')}
          onPress={onPick}
        />
        {id !== null && (
          <ActionButton
            kind="outlined"
            title={t('home.clear')}
            onPress={() => dispatch(chooseHome(null))}
          />
        )}
      </ButtonRow>
    </Card>
  );
};
