import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from './ActionButton';
import { DOUBLE_TAP_MS } from './doubleTap';
import { SlideUpSheet } from './SlideUpSheet';
import { Words } from './Words';

interface Props {
  question: string;
  consequence: string;
  action: string;
  busy?: boolean;
  onConfirm: () => void;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks before something that cannot be undone. */
export const ConfirmSheet = ({
  question,
  consequence,
  action,
  busy,
  onConfirm,
  onClose,
  children,
}: Props): ReactElement => {
  const { t } = useTranslation();
  // The sheet can put its button under the thumb that opened it.
  const [isArmed, setArmed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setArmed(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <SlideUpSheet title={question} onClose={onClose}>
      <Words size={16}>{consequence}</Words>
      {children}
      <ActionButton
        kind="grave"
        title={action}
        disabled={busy || !isArmed}
        onPress={onConfirm}
      />
      <ActionButton kind="outlined" title={t('cancel')} onPress={onClose} />
    </SlideUpSheet>
  );
};
