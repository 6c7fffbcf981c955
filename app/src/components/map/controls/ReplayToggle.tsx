import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { WindNavigation } from '@navigators/routes';
import { useWindDispatch } from '@store/hooks';
import { replayOpenedOn } from '@store/replay/slice';

import type { Viewport } from '../viewport';
import { FloatingButton } from './FloatingButton';

/** The view goes through the store: in the page's address it would give away where the rider is. */
export const ReplayToggle = ({
  viewport,
}: {
  viewport: Viewport;
}): ReactElement => {
  const { t } = useTranslation('replay');
  const dispatch = useWindDispatch();
  const navigation = useNavigation<WindNavigation>();
  const open = (): void => {
    dispatch(replayOpenedOn(viewport.box));
    navigation.navigate('Replay');
  };
  return <FloatingButton glyph="history" label={t('open')} onPress={open} />;
};
