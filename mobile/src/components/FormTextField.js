import {useController} from 'react-hook-form';

import {TextField} from './TextField.js';

/** A TextField bound to the field `name` of a react-hook-form `control`. */
export function FormTextField({control, name, ...textFieldProps}) {
  const {
    field: {ref, value, onChange, onBlur},
    fieldState,
  } = useController({control, name});
  return (
    <TextField
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      {...textFieldProps}
    />
  );
}
