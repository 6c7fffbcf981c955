import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@components/common/ActionButton';
import { SlideUpSheet } from '@components/common/SlideUpSheet';
import { Words } from '@components/common/Words';
import { openLocationSettings } from '@device/locationAccess';

interface Props {
  why: 'denied' | 'unavailable';
  onPick: () => void;
  onClose: () => void;
}

export const NoPositionSheet = ({
  why,
  onPick,
  onClose,
}: Props): ReactElement => {
  const { t } = useTranslation('map');
  const openSettings = (): void => {
    onClose();
    void openLocationSettings?.();
  };
  return (
    <SlideUpSheet title={t('you')} onClose={onClose}>
      <Words size={16}>{t(`location.${why}`)}</Words>
      {why === 'denied' && openLocationSettings && (
        <ActionButton
          title={t('location.openSettings')}
          onPress={openSettings}
        />
      )}
      <ActionButton
        kind="outlined"
        title={t('location.pinInstead')}
        onPress={onPick}
      />
    </SlideUpSheet>
  );
};
