import { type ActiveGear, GEAR_LIMIT, gearFieldsSchema } from '@livewind/core';
import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { FormikProvider, useFormik } from 'formik';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@components/common/ActionButton';
import { ConfirmSheet } from '@components/common/ConfirmSheet';
import { Trouble } from '@components/common/Trouble';
import { askBeforeClosing } from '@device/pageClosing';
import { newRandomId } from '@device/randomId';
import type { WindNavigation } from '@navigators/routes';
import { changeGear } from '@store/gear/changeGear';
import { selectGearIsFull, selectGearList } from '@store/gear/selectors';
import { useWindDispatch, useWindSelector } from '@store/hooks';
import { gearText } from '@utils/gearText';

import { draftOf, faultsOf } from './gearDraft';
import { GearFormFields } from './GearFormFields';

/** Edits an item, or adds one when there is none. */
export const GearForm = ({ item }: { item?: ActiveGear }): ReactElement => {
  const { t } = useTranslation('gear');
  const dispatch = useWindDispatch();
  const navigation = useNavigation<WindNavigation>();
  const [id] = useState(() => item?.id ?? newRandomId());
  const [isDone, setDone] = useState(false);
  const [asksToDelete, setAsksToDelete] = useState(false);
  const [wayOut, setWayOut] = useState<NavigationAction | null>(null);
  // Another device can fill the list, or delete this item, while the form is open.
  const hasNoRoom = useWindSelector(
    (state) =>
      selectGearIsFull(state) &&
      !selectGearList(state).some((held) => held.id === id)
  );

  const form = useFormik({
    initialValues: draftOf(item),
    validate: faultsOf,
    onSubmit: async (draft) => {
      if (hasNoRoom) return;
      // An untouched form must not undo what another device changed meanwhile.
      if (form.dirty) dispatch(changeGear(id, gearFieldsSchema.parse(draft)));
      setDone(true);
    },
  });
  const remove = (): void => {
    dispatch(changeGear(id, null));
    setAsksToDelete(false);
    setDone(true);
  };

  const isUnsaved = form.dirty && !isDone;
  usePreventRemove(isUnsaved, ({ data }) => setWayOut(data.action));
  useEffect(() => (isUnsaved ? askBeforeClosing() : undefined), [isUnsaved]);
  useEffect(() => {
    if (isDone) navigation.popTo('Gear');
  }, [isDone, navigation]);

  return (
    <FormikProvider value={form}>
      <GearFormFields />
      {hasNoRoom && !isDone && (
        <Trouble text={t('overLimit', { limit: GEAR_LIMIT })} />
      )}
      <ActionButton
        title={t('save')}
        disabled={hasNoRoom || isDone}
        onPress={form.submitForm}
      />
      {item && (
        <ActionButton
          kind="grave"
          title={t('delete')}
          onPress={() => setAsksToDelete(true)}
        />
      )}
      {item && asksToDelete && (
        <ConfirmSheet
          question={t('deleteQuestion', { item: gearText(item) })}
          consequence={t('deleteConsequence')}
          action={t('deleteConfirm')}
          onConfirm={remove}
          onClose={() => setAsksToDelete(false)}
        />
      )}
      {wayOut && (
        <ConfirmSheet
          question={t('leaveQuestion')}
          consequence={t('leaveConsequence')}
          action={t('discard')}
          onConfirm={() => navigation.dispatch(wayOut)}
          onClose={() => setWayOut(null)}
        />
      )}
    </FormikProvider>
  );
};
