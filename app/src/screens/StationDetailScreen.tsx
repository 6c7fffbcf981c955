import { feedOf, WIND_SOURCES } from '@livewind/core';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAP_MARGIN } from '@assets/theme';
import { PinButton } from '@components/account/PinButton';
import { ActionButton } from '@components/common/ActionButton';
import { ButtonRow } from '@components/common/ButtonRow';
import { Card } from '@components/common/Card';
import { Heading } from '@components/common/Heading';
import { ScreenFrame } from '@components/common/ScreenFrame';
import { Words } from '@components/common/Words';
import { HistoryCard } from '@components/detail/HistoryCard';
import { SourceCredit } from '@components/wind/SourceCredit';
import { StationFacts } from '@components/wind/StationFacts';
import { TrendLine } from '@components/wind/TrendLine';
import { WindHeadline } from '@components/wind/WindHeadline';
import type { ScreenProps } from '@navigators/routes';
import { loadHistory } from '@store/history/loadHistory';
import { useHistory } from '@store/history/useHistory';
import { useWindDispatch } from '@store/hooks';
import { useStationWind } from '@store/stations/useStationWind';
import { sourceText } from '@utils/windText';

const TWO_COLUMN_WIDTH = 640;
const ABSENCE = {
  loading: 'loadingStation',
  failed: 'stationFailed',
  unknownStation: 'unknownStation',
} as const;

export const StationDetailScreen = ({
  navigation,
  route,
}: ScreenProps<'Station'>): ReactElement => {
  const { stationId } = route.params;
  const { t } = useTranslation(['detail', 'wind']);
  const dispatch = useWindDispatch();
  const { width, height } = useWindowDimensions();
  const wind = useStationWind(stationId);
  const history = useHistory(stationId);
  const title = wind?.station.name ?? t('title');
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
  const retry = (): void => void dispatch(loadHistory(stationId));

  if (!wind) {
    return (
      <ScreenFrame title={title}>
        <Card>
          <Words size={16}>{t(ABSENCE[history.request ?? 'loading'])}</Words>
          {history.request === 'failed' && (
            <ActionButton title={t('wind:retry')} onPress={retry} />
          )}
          {history.request === 'unknownStation' && (
            <ActionButton
              title={t('toMap')}
              onPress={() => navigation.popTo('Map')}
            />
          )}
        </Card>
      </ScreenFrame>
    );
  }

  const feed = feedOf(stationId);
  const isWide = width >= TWO_COLUMN_WIDTH && width > height;
  const about = (
    <Card style={styles.about}>
      <Heading size={16}>{t('about')}</Heading>
      <StationFacts station={wind.station} />
      {feed && <SourceCredit source={WIND_SOURCES[feed]} />}
    </Card>
  );
  return (
    <ScreenFrame
      title={title}
      subtitle={sourceText(wind.station)}
      widest={isWide ? 1200 : 760}>
      <View style={[styles.stack, isWide && styles.columns]}>
        <View style={[styles.stack, isWide && styles.narrow]}>
          <WindHeadline wind={wind} size={isWide ? 56 : 68} />
          <View style={styles.trend}>
            {history.loaded && (
              <TrendLine
                trend={history.trend}
                current={history.current}
                size={18}
              />
            )}
          </View>
          {isWide && about}
        </View>
        <View style={isWide && styles.broad}>
          <HistoryCard history={history} live={wind.live} onRetry={retry} />
        </View>
      </View>
      <ButtonRow>
        <PinButton stationId={stationId} />
        <ActionButton
          kind="outlined"
          title={t('replayHere')}
          onPress={() => navigation.navigate('Replay', { stationId })}
        />
      </ButtonRow>
      {!isWide && about}
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  stack: { gap: MAP_MARGIN },
  columns: { flexDirection: 'row' },
  narrow: { flex: 2 },
  broad: { flex: 3 },
  trend: { minHeight: 24, justifyContent: 'center', paddingHorizontal: 4 },
  about: { paddingBottom: 4, gap: 4 },
});
