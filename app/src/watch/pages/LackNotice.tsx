import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Lack } from '../store/selectors';
import { FaceWords } from './FaceWords';

export const LackNotice = ({ lack }: { lack: Lack }): ReactElement => {
  const { t } = useTranslation('watch');
  return (
    <FaceWords size={16} style={styles.notice}>
      {t(lack)}
    </FaceWords>
  );
};

const styles = StyleSheet.create({
  notice: { width: '80%', marginVertical: 'auto' },
});
