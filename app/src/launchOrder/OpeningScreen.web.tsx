import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@assets/theme';
import { OfflineStrip } from '@components/common/OfflineStrip';
import { Trouble } from '@components/common/Trouble';
import { Waiting } from '@components/common/Waiting';
import { ControlsFrame } from '@components/map/controls/ControlsFrame';
import { TrackedWind } from '@components/map/controls/TrackedWind';
import { useWindSelector } from '@store/hooks';
import { selectTracked } from '@store/tracking/selectors';

interface Props {
  failed: boolean;
  onOpen: (stationId: string) => void;
}

/** The tracked station, in the place that it will have on the Map. */
export const OpeningScreen = ({ failed, onOpen }: Props): ReactElement => {
  const { t } = useTranslation();
  const tracked = useWindSelector(selectTracked);
  const opensOnMap = location.pathname === '/';
  return (
    <View style={[styles.screen, { backgroundColor: usePalette().screen }]}>
      {failed ? (
        // A browser does not ask again for a module that has failed.
        <Trouble text={t('partlyLoaded')} onRetry={() => location.reload()} />
      ) : (
        <Waiting text={t('opening')} />
      )}
      {opensOnMap && (
        <ControlsFrame
          notices={
            <>
              {tracked && <TrackedWind tracked={tracked} onOpen={onOpen} />}
              <OfflineStrip />
            </>
          }
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    padding: 64,
  },
});
