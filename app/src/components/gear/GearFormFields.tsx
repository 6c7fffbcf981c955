import { GEAR_KINDS, GEAR_UNITS } from '@livewind/core';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@components/common/Card';
import { useTextScale } from '@components/common/useTextScale';
import { GEAR_UNIT_TEXTS, kindText } from '@utils/gearText';

import { type GearDraft, usualUnitOf } from './gearDraft';
import { PickedField } from './PickedField';
import { TypedField } from './TypedField';

/** With less room than this, a field and its message take a line of their own. */
const FIELD_ROOM = 110;

const gearUnitText = (unit: GearDraft['unit']): string => GEAR_UNIT_TEXTS[unit];

export const GearFormFields = (): ReactElement => {
  const { t } = useTranslation('gear');
  const { values, setValues, submitForm } = useFormikContext<GearDraft>();
  const field = [styles.field, { flexBasis: FIELD_ROOM * useTextScale() }];
  // A unit that the rider chose stays when the kind changes.
  const chooseKind = (kind: GearDraft['kind']): void => {
    const isUsual = values.unit === usualUnitOf(values.kind);
    const unit = isUsual ? usualUnitOf(kind) : values.unit;
    void setValues({ ...values, kind, unit });
  };

  return (
    <Card style={styles.card}>
      <PickedField
        label={t('kind')}
        values={GEAR_KINDS}
        chosen={values.kind}
        titleOf={kindText}
        onChoose={chooseKind}
      />
      <View style={styles.measure}>
        <View style={field}>
          <TypedField
            name="size"
            label={t('size')}
            inputMode="decimal"
            onSubmitEditing={submitForm}
          />
        </View>
        <View style={field}>
          <PickedField
            label={t('unit')}
            values={GEAR_UNITS}
            chosen={values.unit}
            titleOf={gearUnitText}
            onChoose={(unit) => setValues({ ...values, unit })}
          />
        </View>
      </View>
      <TypedField
        name="label"
        label={t('label')}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 16 },
  measure: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  field: { flexGrow: 1, flexShrink: 1 },
});
