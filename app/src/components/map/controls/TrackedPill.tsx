import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OVER_MAP_SCALE, usePalette } from '@assets/theme';
import { useCardStyle } from '@components/common/Card';
import { Glyph } from '@components/common/Glyph';
import { Tappable } from '@components/common/Tappable';
import { Words } from '@components/common/Words';
import {
  selectLastFetchAt,
  selectShowsOfflineBanner,
} from '@store/connection/selectors';
import { useWindSelector } from '@store/hooks';
import type { WindState } from '@store/index';
import { selectLocating, selectRiderPosition } from '@store/rider/selectors';
import { selectHomeStationId, selectTracked } from '@store/tracking/selectors';

import { NearerStation } from './NearerStation';
import { TrackedWind } from './TrackedWind';

interface Props {
  onOpen: (stationId: string) => void;
  onLocate: () => void;
}

const selectWhyUntracked = (
  state: WindState
): 'locating' | 'pinOrLocate' | 'loading' | 'noStation' => {
  if (!selectRiderPosition(state))
    return selectLocating(state) === 'searching' ? 'locating' : 'pinOrLocate';
  return selectLastFetchAt(state) === null && !selectShowsOfflineBanner(state)
    ? 'loading'
    : 'noStation';
};

/** The tracked station, or why there is none. */
export const TrackedPill = ({ onOpen, onLocate }: Props): ReactElement => {
  const { t } = useTranslation('map');
  const { title, quiet } = usePalette();
  const card = useCardStyle(true);
  const tracked = useWindSelector(selectTracked);
  const why = useWindSelector(selectWhyUntracked);
  const isHomeSilent = useWindSelector(
    (state) =>
      selectHomeStationId(state) !== null && selectLastFetchAt(state) !== null
  );

  if (tracked) {
    return (
      <>
        <TrackedWind tracked={tracked} onOpen={onOpen} />
        {tracked.nearerStaleId !== null && (
          <NearerStation stationId={tracked.nearerStaleId} onOpen={onOpen} />
        )}
      </>
    );
  }
  return (
    <Tappable
      testID="tracked-pill"
      onPress={onLocate}
      style={[card, styles.prompt]}>
      <Glyph name="map-marker-question-outline" />
      <View style={styles.text}>
        <Words
          size={16}
          weight="medium"
          color={title}
          largestScale={OVER_MAP_SCALE}>
          {t(why)}
        </Words>
        {isHomeSilent && (
          <Words color={quiet} largestScale={OVER_MAP_SCALE}>
            {t('homeInactive')}
          </Words>
        )}
      </View>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  prompt: { flexDirection: 'row', alignItems: 'center', gap: 8, padding: 12 },
  text: { flex: 1 },
});
