import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePalette } from '@assets/theme';

import { ActionButton } from './ActionButton';
import { Words } from './Words';

/** What went wrong, announced at once, with a way to try again if there is one. */
export const Trouble = ({
  text,
  onRetry,
}: {
  text: string;
  onRetry?: () => void;
}): ReactElement => {
  const { t } = useTranslation();
  return (
    <>
      <Words role="alert" weight="medium" color={usePalette().danger}>
        {text}
      </Words>
      {onRetry && (
        <ActionButton kind="outlined" title={t('retry')} onPress={onRetry} />
      )}
    </>
  );
};
