import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { TARGET } from '@assets/theme';
import { FACE, SMALLEST_FACE } from '@assets/watchTheme';
import { Tappable } from '@components/common/Tappable';

import { useWatchSelector } from '../store';
import { selectWristWind } from '../store/selectors';
import { DemoLine } from './DemoLine';
import { FaceWords } from './FaceWords';
import { LackNotice } from './LackNotice';
import { PageFrame, type PageProps } from './PageFrame';
import { WindGlance } from './WindGlance';

/** The part of the button that its label fills. The rest reaches up behind the reading. */
const LABEL_HEIGHT = 22;

export const WindPage = ({ face, onTurn }: PageProps): ReactElement => {
  const { t } = useTranslation('gear');
  const wind = useWatchSelector(selectWristWind, shallowEqual);
  return (
    <PageFrame testID="wind-page" face={face}>
      <View style={styles.middle}>
        <DemoLine />
        {typeof wind === 'string' ? (
          <LackNotice lack={wind} />
        ) : (
          <WindGlance
            wind={wind}
            zoom={Math.min(face.width, face.height) / SMALLEST_FACE}
          />
        )}
      </View>
      <Tappable aria-label={t('title')} onPress={onTurn} style={styles.turn}>
        <FaceWords size={12} color={FACE.quiet} largestScale={1}>
          {t('title')} ›
        </FaceWords>
      </Tappable>
    </PageFrame>
  );
};

const styles = StyleSheet.create({
  middle: {
    flexGrow: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 14,
  },
  turn: {
    marginTop: LABEL_HEIGHT - TARGET,
    justifyContent: 'flex-end',
    paddingBottom: 6,
    paddingHorizontal: 20,
  },
});
