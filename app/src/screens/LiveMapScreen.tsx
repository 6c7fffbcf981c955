import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAP_MARGIN, TARGET } from '@assets/theme';
import { preloadSeries } from '@components/chart/LazySeries';
import { OfflineStrip } from '@components/common/OfflineStrip';
import { Strip } from '@components/common/Strip';
import { BandKey } from '@components/map/controls/BandKey';
import { ControlsFrame } from '@components/map/controls/ControlsFrame';
import { CoverageNotice } from '@components/map/controls/CoverageNotice';
import { MapButtons } from '@components/map/controls/MapButtons';
import { RadarNotice } from '@components/map/controls/RadarNotice';
import { TrackedPill } from '@components/map/controls/TrackedPill';
import { LiveMap } from '@components/map/LiveMap';
import { NoPositionSheet } from '@components/map/sheets/NoPositionSheet';
import { SourcesSheet } from '@components/map/sheets/SourcesSheet';
import { StationSheet } from '@components/map/sheets/StationSheet';
import { useHomePicking } from '@components/map/useHomePicking';
import { COVERAGE_VIEW, useRiderCamera } from '@components/map/useRiderCamera';
import { boxForGroup, type Viewport } from '@components/map/viewport';
import type { ScreenProps } from '@navigators/routes';
import type { KnownStation } from '@network/wind';
import {
  selectFeedsDown,
  selectLastFetchAt,
} from '@store/connection/selectors';
import { useWindDispatch, useWindSelector } from '@store/hooks';
import { askForLocation } from '@store/rider/followRider';

type OpenSheet =
  | { kind: 'station'; stationId: string }
  | { kind: 'sources' | 'denied' | 'unavailable' };

export const LiveMapScreen = ({
  navigation,
}: ScreenProps<'Map'>): ReactElement => {
  const { t } = useTranslation(['map', 'account', 'wind']);
  const dispatch = useWindDispatch();
  const { bottom } = useSafeAreaInsets();
  const { camera, firstBox, returnToRider, keepView, show, zoomBy } =
    useRiderCamera();
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const feedsDown = useWindSelector(selectFeedsDown);
  const isUp =
    useWindSelector((state) => selectLastFetchAt(state) !== null) &&
    viewport !== null;
  useEffect(() => (isUp ? preloadSeries() : undefined), [isUp]);

  const closeSheet = (): void => setSheet(null);
  const { picksHome, startPicking, stopPicking } = useHomePicking(closeSheet);
  const openStation = (stationId: string): void => {
    closeSheet();
    navigation.navigate('Station', { stationId });
  };
  const pressMarker = (members: KnownStation[]): void =>
    members.length === 1
      ? setSheet({ kind: 'station', stationId: members[0].id })
      : show(boxForGroup(members));
  const locate = async (): Promise<void> => {
    returnToRider();
    const outcome = await dispatch(askForLocation());
    // The outcome can take seconds, by when the rider may be reading something else.
    if (!navigation.isFocused()) return;
    if (outcome === 'denied' || outcome === 'unavailable')
      setSheet((open) => open ?? { kind: outcome });
  };

  return (
    <View style={styles.screen}>
      <LiveMap
        ref={camera}
        firstBox={firstBox}
        bottomInset={bottom + TARGET + MAP_MARGIN}
        onSettle={setViewport}
        onGesture={keepView}
        viewport={viewport}
        onPress={pressMarker}
      />
      <ControlsFrame
        notices={
          <>
            <TrackedPill onOpen={openStation} onLocate={locate} />
            {picksHome && (
              <Strip
                glyph="map-marker-question-outline"
                text={t('account:home.pick')}
                closer={{ label: t('wind:cancel'), onPress: stopPicking }}
              />
            )}
            <OfflineStrip />
            {feedsDown && <Strip glyph="alert-outline" text={t('feedsDown')} />}
            {viewport && (
              <CoverageNotice
                viewport={viewport}
                onShowCoverage={() => show(COVERAGE_VIEW)}
              />
            )}
            <RadarNotice />
          </>
        }>
        <MapButtons
          viewport={viewport}
          onProfile={() => navigation.navigate('Profile')}
          onZoom={zoomBy}
          onLocate={locate}
        />
        <BandKey onSources={() => setSheet({ kind: 'sources' })} />
      </ControlsFrame>
      {sheet?.kind === 'station' && (
        <StationSheet
          stationId={sheet.stationId}
          onDetails={openStation}
          onPicked={picksHome ? stopPicking : undefined}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'sources' && <SourcesSheet onClose={closeSheet} />}
      {(sheet?.kind === 'denied' || sheet?.kind === 'unavailable') && (
        <NoPositionSheet
          why={sheet.kind}
          onPick={startPicking}
          onClose={closeSheet}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({ screen: { flex: 1 } });
