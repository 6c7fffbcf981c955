import type { Provider } from '@livewind/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@components/common/ActionButton';
import { ButtonRow } from '@components/common/ButtonRow';
import { ConfirmSheet } from '@components/common/ConfirmSheet';
import { Trouble } from '@components/common/Trouble';
import { Words } from '@components/common/Words';
import { selectHasUnsent } from '@store/account/selectors';
import { useWindDispatch, useWindSelector } from '@store/hooks';
import { deleteAccount, signOut } from '@store/session/signOut';

type Question = 'signOut' | 'delete' | 'deleting' | 'deleteFailed';

/** Sign-out and account deletion, each with its question. */
export const LeaveButtons = ({
  provider,
}: {
  provider: Provider;
}): ReactElement => {
  const { t } = useTranslation('account');
  const dispatch = useWindDispatch();
  const hasUnsent = useWindSelector(selectHasUnsent);
  const [question, setQuestion] = useState<Question | null>(null);
  const close = (): void => setQuestion(null);
  const leave = (): void => void dispatch(signOut());
  const erase = async (): Promise<void> => {
    setQuestion('deleting');
    if (!(await dispatch(deleteAccount()))) setQuestion('deleteFailed');
  };

  return (
    <>
      <ButtonRow>
        <ActionButton
          kind="outlined"
          title={t('signOut.action')}
          onPress={hasUnsent ? () => setQuestion('signOut') : leave}
        />
        <ActionButton
          kind="grave"
          title={t('delete.action')}
          onPress={() => setQuestion('delete')}
        />
      </ButtonRow>
      {question === 'signOut' && (
        <ConfirmSheet
          question={t('signOut.question')}
          consequence={t('signOut.consequence')}
          action={t('signOut.confirm')}
          onConfirm={leave}
          onClose={close}
        />
      )}
      {question !== null && question !== 'signOut' && (
        <ConfirmSheet
          question={t('delete.question')}
          consequence={t('delete.consequence')}
          action={t('delete.confirm')}
          busy={question === 'deleting'}
          onConfirm={erase}
          onClose={close}>
          {provider === 'apple' && <Words>{t('delete.atApple')}</Words>}
          {question === 'deleteFailed' && <Trouble text={t('delete.failed')} />}
        </ConfirmSheet>
      )}
    </>
  );
};
