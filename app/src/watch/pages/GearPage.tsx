import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CORNER, TARGET } from '@assets/theme';
import { FACE } from '@assets/watchTheme';
import { Tappable } from '@components/common/Tappable';
import { gearText } from '@utils/gearText';

import { useWatchSelector } from '../store';
import { selectWristGear } from '../store/selectors';
import { DemoLine } from './DemoLine';
import { FaceWords } from './FaceWords';
import { LackNotice } from './LackNotice';
import { PageFrame, type PageProps } from './PageFrame';

export const GearPage = ({ face, onTurn }: PageProps): ReactElement => {
  const { t } = useTranslation(['gear', 'watch']);
  const gear = useWatchSelector(selectWristGear);
  return (
    <PageFrame testID="gear-page" face={face} style={styles.page}>
      <Tappable
        aria-label={`${t('title')}, ${t('watch:toWind')}`}
        onPress={onTurn}
        style={styles.turn}>
        <FaceWords size={16} weight="bold">
          ‹ {t('title')}
        </FaceWords>
      </Tappable>
      <DemoLine />
      {typeof gear === 'string' ? (
        <LackNotice lack={gear} />
      ) : (
        <View role="list" style={styles.list}>
          {gear.map((item) => (
            <View key={item.id} accessible role="listitem" style={styles.item}>
              <FaceWords size={17} weight="bold">
                {gearText(item)}
              </FaceWords>
              {item.label !== '' && (
                <FaceWords size={13} color={FACE.quiet}>
                  {item.label}
                </FaceWords>
              )}
            </View>
          ))}
        </View>
      )}
    </PageFrame>
  );
};

const styles = StyleSheet.create({
  // The last item can be scrolled clear of a round face's rim.
  page: { paddingBottom: TARGET },
  turn: { justifyContent: 'flex-end', paddingBottom: 4, paddingHorizontal: 12 },
  list: { width: '80%', gap: 4, marginTop: 4 },
  item: { padding: 6, borderRadius: 2 * CORNER, backgroundColor: FACE.card },
});
