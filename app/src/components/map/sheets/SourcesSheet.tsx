import {
  FEED_IDS,
  type FeedId,
  feedOf,
  RADAR_IDS,
  timeOf,
  WIND_SOURCES,
} from '@livewind/core';
import { createSelector } from '@reduxjs/toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePalette } from '@assets/theme';
import { Heading } from '@components/common/Heading';
import { SlideUpSheet } from '@components/common/SlideUpSheet';
import { Words } from '@components/common/Words';
import { SourceCredit } from '@components/wind/SourceCredit';
import { selectNow } from '@store/connection/selectors';
import { useWindSelector } from '@store/hooks';
import { selectLatestById } from '@store/stations/selectors';
import { datedClockText } from '@utils/clockText';

import { BASEMAP_CREDITS } from '../surface/basemapCredits';

/** The French and Croatian licences ask for the date of the data. */
const selectNewestByFeed = createSelector(selectLatestById, (latest) => {
  const newest = new Map<FeedId | undefined, number>();
  for (const [stationId, reading] of Object.entries(latest)) {
    const feed = feedOf(stationId);
    if (reading)
      newest.set(feed, Math.max(timeOf(reading), newest.get(feed) ?? 0));
  }
  return newest;
});

export const SourcesSheet = ({
  onClose,
}: {
  onClose: () => void;
}): ReactElement => {
  const { t } = useTranslation(['map', 'radar']);
  const { quiet } = usePalette();
  const newest = useWindSelector(selectNewestByFeed);
  const now = useWindSelector(selectNow);
  return (
    <SlideUpSheet title={t('sources.title')} onClose={onClose}>
      <Words>{t('sources.reading')}</Words>
      {FEED_IDS.map((feed) => {
        const time = newest.get(feed);
        return (
          <View key={feed}>
            <SourceCredit source={WIND_SOURCES[feed]} />
            {time !== undefined && (
              <Words size={12} color={quiet}>
                {t('sources.newest', { time: datedClockText(time, now) })}
              </Words>
            )}
          </View>
        );
      })}
      <Words color={quiet}>{t('sources.changes')}</Words>
      <View>
        <Heading size={16}>{t('radar:title')}</Heading>
        {RADAR_IDS.map((id) => (
          <SourceCredit key={id} source={WIND_SOURCES[id]} />
        ))}
        <Words color={quiet}>{t('radar:sources.reach')}</Words>
      </View>
      <View>
        <Heading size={16}>{t('radar:sources.forecast')}</Heading>
        <SourceCredit source={WIND_SOURCES.dmi} />
        <Words color={quiet}>{t('radar:sources.model')}</Words>
      </View>
      {BASEMAP_CREDITS.length > 0 && (
        <View>
          <Heading size={16}>{t('sources.shorelines')}</Heading>
          {BASEMAP_CREDITS.map((source) => (
            <SourceCredit key={source.url} source={source} />
          ))}
        </View>
      )}
    </SlideUpSheet>
  );
};
