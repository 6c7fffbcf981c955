import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { usePalette } from '@assets/theme';
import { GlyphButton } from '@components/common/GlyphButton';
import { Words } from '@components/common/Words';
import { selectOffline } from '@store/connection/selectors';
import { useWindSelector } from '@store/hooks';
import { selectReplayNow } from '@store/replay/selectors';
import type { MapFrame } from '@store/replay/slice';

import { FrameScrubber } from './FrameScrubber';
import { frameWordsOf } from './frameWords';
import type { Playback } from './usePlayback';

const BUTTON = 52;

interface Props {
  frames: readonly MapFrame[];
  playback: Playback;
  /** The rider starts over, and the frames no longer reach the present. */
  onOutdated: () => void;
}

/** Play and pause, the frame's time, and the scrubber. */
export const FrameControls = ({
  frames,
  playback: { index, playing, play, holdAt },
  onOutdated,
}: Props): ReactElement => {
  const { t } = useTranslation('replay');
  const { action, onAction, title } = usePalette();
  const { clock, offset, spoken, isNow } = useWindSelector(
    (state) =>
      frameWordsOf(
        frames[index].at,
        selectReplayNow(state),
        selectOffline(state)
      ),
    shallowEqual
  );
  const press = (): void => {
    if (playing) return holdAt(index);
    if (index === frames.length - 1 && !isNow) onOutdated();
    play();
  };
  const type = {
    size: 22,
    weight: 'bold',
    color: title,
    largestScale: 1.3,
  } as const;

  return (
    <View style={styles.row}>
      <GlyphButton
        glyph={playing ? 'pause' : 'play'}
        label={t(playing ? 'pause' : 'play')}
        color={onAction}
        onPress={press}
        style={[styles.button, { backgroundColor: action }]}
      />
      <View style={styles.timeline}>
        <View style={styles.times}>
          <Words testID="frame-clock" {...type}>
            {clock}
          </Words>
          <Words testID="frame-offset" {...type}>
            {offset}
          </Words>
        </View>
        <FrameScrubber
          index={index}
          count={frames.length}
          spoken={spoken}
          onSeek={holdAt}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  button: { width: BUTTON, height: BUTTON, borderRadius: BUTTON / 2 },
  timeline: { flex: 1 },
  times: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
    paddingHorizontal: 8,
    paddingTop: 4,
  },
});
