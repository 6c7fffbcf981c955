import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  selectLastFetchAt,
  selectNow,
  selectShowsOfflineBanner,
} from '@store/connection/selectors';
import { useWindSelector } from '@store/hooks';
import { datedClockText } from '@utils/clockText';

import { Strip } from './Strip';

export const OfflineStrip = (): ReactElement | null => {
  const { t } = useTranslation();
  const text = useWindSelector((state) => {
    if (!selectShowsOfflineBanner(state)) return null;
    const lastFetchAt = selectLastFetchAt(state);
    return lastFetchAt === null
      ? t('offlineNoData')
      : t('offlineSince', {
          time: datedClockText(lastFetchAt, selectNow(state)),
        });
  });
  return text === null ? null : <Strip glyph="cloud-off-outline" text={text} />;
};
