import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAP_MARGIN } from '@assets/theme';
import { Card } from '@components/common/Card';
import { OfflineStrip } from '@components/common/OfflineStrip';
import { Trouble } from '@components/common/Trouble';
import { Waiting } from '@components/common/Waiting';
import { BandKey } from '@components/map/controls/BandKey';
import { ControlsFrame } from '@components/map/controls/ControlsFrame';
import { ZoomButtons } from '@components/map/controls/ZoomButtons';
import { RiderDot } from '@components/map/layers/RiderDot';
import { SourcesSheet } from '@components/map/sheets/SourcesSheet';
import { MapSurface } from '@components/map/surface/MapSurface';
import { useRiderCamera } from '@components/map/useRiderCamera';
import { boxForGroup, type Viewport } from '@components/map/viewport';
import { FrameControls } from '@components/replay/FrameControls';
import { FrameMarkers } from '@components/replay/FrameMarkers';
import { ReplayHeader } from '@components/replay/ReplayHeader';
import { useOpeningBox } from '@components/replay/useOpeningBox';
import { usePlayback } from '@components/replay/usePlayback';
import type { ScreenProps } from '@navigators/routes';
import type { KnownStation } from '@network/wind';
import { useWindSelector } from '@store/hooks';
import { selectComparedStation } from '@store/replay/selectors';
import type { MapFrame } from '@store/replay/slice';
import { useFrames } from '@store/replay/useFrames';

const LOW_SCREEN = 600;

export const ReplayScreen = ({
  navigation,
  route,
}: ScreenProps<'Replay'>): ReactElement => {
  const chosenId = route.params?.stationId;
  const { t } = useTranslation('replay');
  const { bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const { camera, firstBox, keepView, show, zoomBy } = useRiderCamera(
    useOpeningBox(chosenId)
  );
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [footHeight, setFootHeight] = useState(0);
  const [showsSources, showSources] = useState(false);
  const station = useWindSelector((state) =>
    selectComparedStation(state, chosenId)
  );
  const { frames, failed, reload } = useFrames();
  const playback = usePlayback(frames.length, viewport !== null);
  const frame: MapFrame | undefined = frames[playback.index];
  useEffect(
    () => navigation.setOptions({ title: t('title') }),
    [navigation, t]
  );

  const pressMarker = (members: KnownStation[]): void => {
    keepView();
    if (members.length === 1)
      navigation.setParams({ stationId: members[0].id });
    else show(boxForGroup(members));
  };

  const isLow = height < LOW_SCREEN;
  // On a phone that lies on its side, the cards keep clear of the map's centre.
  const cards = [styles.cards, isLow && width > height && styles.narrow];

  return (
    <View testID="replay" style={styles.screen}>
      <MapSurface
        ref={camera}
        firstBox={firstBox}
        bottomInset={bottom + footHeight + MAP_MARGIN}
        onSettle={setViewport}
        onGesture={keepView}>
        <RiderDot />
        {viewport && frame && (
          <FrameMarkers
            frame={frame}
            viewport={viewport}
            trackedId={station?.id}
            onPress={pressMarker}
          />
        )}
      </MapSurface>
      <ControlsFrame
        noticesStyle={[cards, styles.head]}
        notices={
          <>
            <ReplayHeader
              station={station}
              frame={frame}
              onLeave={() => navigation.popTo('Map')}
            />
            <OfflineStrip />
          </>
        }>
        <View
          pointerEvents="box-none"
          style={[styles.buttons, isLow && styles.inRow]}>
          <ZoomButtons onZoom={zoomBy} />
        </View>
        <View
          pointerEvents="box-none"
          onLayout={({ nativeEvent }) =>
            setFootHeight(nativeEvent.layout.height)
          }
          style={cards}>
          <Card floating style={styles.timeCard}>
            {failed && <Trouble text={t('failed')} onRetry={reload} />}
            {!failed && !frame && <Waiting text={t('loading')} />}
            {frame && (
              <FrameControls
                frames={frames}
                playback={playback}
                onOutdated={reload}
              />
            )}
          </Card>
          <BandKey onSources={() => showSources(true)} />
        </View>
      </ControlsFrame>
      {showsSources && <SourcesSheet onClose={() => showSources(false)} />}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  cards: { maxWidth: 440, gap: 6 },
  narrow: { maxWidth: 296 },
  // Where room is short the head gives way, so that the frame's time stays in view.
  head: { flexShrink: 1 },
  buttons: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: 8,
    marginBottom: 6,
  },
  inRow: { flexDirection: 'row-reverse', justifyContent: 'flex-start' },
  timeCard: { paddingHorizontal: 12, paddingVertical: 8 },
});
