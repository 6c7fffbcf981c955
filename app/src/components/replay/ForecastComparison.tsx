import { forecastAt, freshnessOf, WIND_SOURCES } from '@livewind/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { WebLink } from '@components/common/WebLink';
import { WindBadge } from '@components/wind/WindBadge';
import { selectOffline } from '@store/connection/selectors';
import { useWindSelector } from '@store/hooks';
import { selectWindUnit } from '@store/preferences/selectors';
import type { MapFrame } from '@store/replay/slice';
import { useForecast } from '@store/replay/useForecast';
import { clockText } from '@utils/clockText';
import { spokenList, spokenWind } from '@utils/windText';

import { ForecastOutline } from './ForecastOutline';
import { COLUMN_WIND_SCALE, COLUMN_WIND_SIZE, WindColumn } from './WindColumn';

const SMALL = { size: 12, largestScale: 1.2 };

interface Props {
  stationId: string;
  /** Undefined while the frames are on their way. The forecast is asked for meanwhile. */
  frame: MapFrame | undefined;
}

/** What a station measured at the frame's time, beside what was forecast for it. */
export const ForecastComparison = ({
  stationId,
  frame,
}: Props): ReactElement | null => {
  const { t } = useTranslation(['replay', 'wind']);
  const unit = useWindSelector(selectWindUnit);
  const offline = useWindSelector(selectOffline);
  const points = useForecast(stationId);
  if (!frame) return null;

  const reading = frame.readings[stationId];
  const live = !!reading && freshnessOf(reading, frame.at, offline) === 'live';
  const forecast = points && forecastAt(points, frame.at);
  const { name, url, licence } = WIND_SOURCES.dmi;
  return (
    <View style={styles.comparison}>
      <View style={styles.row}>
        <WindColumn
          testID="measured-wind"
          caption={
            reading
              ? t('measuredAt', { time: clockText(reading.observedAt) })
              : t('measured')
          }
          words={
            reading
              ? spokenList(
                  spokenWind(reading, unit),
                  !live && t('wind:notCurrent')
                )
              : t('noReading')
          }>
          {reading && (
            <WindBadge
              wind={reading}
              live={live}
              unit={unit}
              namesUnit
              size={COLUMN_WIND_SIZE}
              largestScale={COLUMN_WIND_SCALE}
            />
          )}
        </WindColumn>
        <WindColumn
          testID="forecast-wind"
          caption={t('forecast')}
          words={
            forecast
              ? spokenWind({ ...forecast, gustKt: null }, unit)
              : t(points ? 'noForecast' : 'forecastLoading')
          }>
          {forecast && <ForecastOutline wind={forecast} unit={unit} />}
        </WindColumn>
      </View>
      <View style={[styles.row, styles.credit]}>
        <WebLink
          url={url}
          title={t('forecastCredit', { source: name })}
          {...SMALL}
        />
        <WebLink url={licence.url} title={licence.name} {...SMALL} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  comparison: { paddingHorizontal: 12 },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  credit: { flexWrap: 'nowrap', justifyContent: 'space-between' },
});
