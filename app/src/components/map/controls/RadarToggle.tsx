import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePalette } from '@assets/theme';
import { useCardStyle } from '@components/common/Card';
import { useWindDispatch, useWindSelector } from '@store/hooks';
import { selectRadarAvailable, selectRadarOn } from '@store/radar/selectors';
import { radarSwitchedOff, radarSwitchedOn } from '@store/radar/slice';
import { useRadarInView } from '@store/radar/useRadarInView';

import type { Viewport } from '../viewport';
import { FloatingButton } from './FloatingButton';

export const RadarToggle = ({
  viewport,
}: {
  viewport: Viewport;
}): ReactElement | null => {
  const { t } = useTranslation('radar');
  const dispatch = useWindDispatch();
  const { action, onAction } = usePalette();
  const filled = [
    useCardStyle(true),
    { backgroundColor: action, borderColor: action },
  ];
  const isOn = useWindSelector(selectRadarOn);
  const isAvailable = useWindSelector(selectRadarAvailable);
  useRadarInView(viewport.box);
  if (!isAvailable) return null;
  return (
    <FloatingButton
      glyph="weather-pouring"
      label={t('title')}
      role="switch"
      aria-checked={isOn}
      onPress={() => dispatch(isOn ? radarSwitchedOff() : radarSwitchedOn())}
      {...(isOn && { style: filled, color: onAction })}
    />
  );
};
