import {useField, useFormikContext} from 'formik';
import {DateField} from '../controls/DateField';
import type {DateFieldProps} from '../controls/DateField';
import {TextField} from '../controls/TextField';
import type {TextFieldProps} from '../controls/TextField';
import {Banner} from '../feedback/Banner';

/** A TextField bound to the value name of the enclosing FormikProvider. Its error shows after a submit. */
export function FormTextField({name, ...props}: TextFieldProps & {name: string}) {
  const [{value}, {touched, error}, {setValue}] = useField<string>(name);
  return (
    <TextField
      value={value}
      onChangeText={text => setValue(text)}
      error={touched ? error : undefined}
      {...props}
    />
  );
}

export function FormDateField({
  name,
  ...props
}: Omit<DateFieldProps, 'value' | 'onChange'> & {name: string}) {
  const [{value}, {error}, {setValue}] = useField<string>(name);
  return <DateField value={value} onChange={date => setValue(date)} error={error} {...props} />;
}

/** Shows why the last submit failed, or else fallbackText. */
export function FormError({fallbackText}: {fallbackText?: string}) {
  const text = useFormikContext().status ?? fallbackText;
  return text ? <Banner tone="danger" icon="alert-circle-outline" text={text} /> : null;
}
