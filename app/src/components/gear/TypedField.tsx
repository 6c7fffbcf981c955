import { useField } from 'formik';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { FormField, useFieldLook } from './FormField';

interface Props extends TextInputProps {
  name: string;
  label: string;
}

export const TypedField = ({ name, label, ...input }: Props): ReactElement => {
  const [{ value }, { touched, error }, { setValue, setTouched }] =
    useField<string>(name);
  const shownError = touched ? error : undefined;
  const { box, type } = useFieldLook(shownError !== undefined);
  return (
    <FormField label={label} error={shownError}>
      <TextInput
        aria-label={label}
        allowFontScaling={false}
        autoComplete="off"
        value={value}
        onChangeText={setValue}
        // An empty field is wrong only once the rider tries to save.
        onBlur={() => value !== '' && setTouched(true)}
        style={[box, type, styles.input]}
        {...input}
      />
    </FormField>
  );
};

const styles = StyleSheet.create({
  input: { paddingHorizontal: 12, paddingVertical: 8 },
});
