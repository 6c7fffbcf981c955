import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FACE } from '@assets/watchTheme';

import { useWatchSelector } from '../store';
import { selectWristDemo } from '../store/selectors';
import { FaceWords } from './FaceWords';

export const DemoLine = (): ReactElement | null => {
  const { t } = useTranslation();
  if (!useWatchSelector(selectWristDemo)) return null;
  return (
    <FaceWords
      size={11}
      weight="bold"
      color={FACE.ground}
      largestScale={1}
      style={styles.tag}>
      {t('demo')}
    </FaceWords>
  );
};

const styles = StyleSheet.create({
  tag: {
    paddingHorizontal: 6,
    borderRadius: 7,
    overflow: 'hidden',
    backgroundColor: FACE.text,
  },
});
