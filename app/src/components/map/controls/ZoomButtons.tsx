import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FloatingButton } from './FloatingButton';

export const ZoomButtons = ({
  onZoom,
}: {
  onZoom: (levels: number) => void;
}): ReactElement => {
  const { t } = useTranslation('map');
  return (
    <>
      <FloatingButton
        glyph="plus"
        label={t('zoomIn')}
        onPress={() => onZoom(1)}
      />
      <FloatingButton
        glyph="minus"
        label={t('zoomOut')}
        onPress={() => onZoom(-1)}
      />
    </>
  );
};
