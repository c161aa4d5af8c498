import {FormikProvider} from 'formik';
import type {FormikValues} from 'formik';
import {useEffect, useEffectEvent} from 'react';
import type {ReactNode} from 'react';
import type {Schema} from 'yup';
import {BottomSheet, Button, FormError, useForm} from '../../components';
import type {BottomSheetProps} from '../../components';

export interface FormSheetProps<Values> extends Pick<
  BottomSheetProps,
  'title' | 'isOpen' | 'onClose' | 'onClosed'
> {
  submitLabel: string;
  initialValues: Values;
  schema: Schema;
  onSubmit(values: Values): unknown;
  /** Closing the sheet submits what was typed, like every other edit in the builder. */
  submitsOnClose?: boolean;
  isSubmitDisabled?: boolean;
  renderFields(submitForm: () => void): ReactNode;
}

/** A short form in a sheet, which closes after a successful submit. Each opening starts from initialValues. */
export function FormSheet<Values extends FormikValues>({
  submitLabel,
  initialValues,
  schema,
  onSubmit,
  submitsOnClose = false,
  isSubmitDisabled,
  renderFields,
  ...sheetProps
}: FormSheetProps<Values>) {
  const {isOpen, onClose} = sheetProps;
  const form = useForm({
    initialValues,
    schema,
    async onSubmit(values) {
      await onSubmit(values);
      onClose();
    },
  });
  const resetForm = useEffectEvent(() => form.resetForm({values: initialValues}));
  useEffect(() => {
    if (isOpen) {
      resetForm();
    }
  }, [isOpen]);

  // After a refused submit, closing discards the input, so that the sheet can always be left.
  const shouldSubmitOnClose =
    submitsOnClose && form.dirty && (form.isValid || form.submitCount === 0);
  return (
    <BottomSheet {...sheetProps} onClose={shouldSubmitOnClose ? form.submitForm : onClose}>
      <FormikProvider value={form}>
        {renderFields(form.submitForm)}
        <FormError />
        <Button
          label={submitLabel}
          isLoading={form.isSubmitting}
          isDisabled={isSubmitDisabled}
          onPress={form.submitForm}
        />
      </FormikProvider>
    </BottomSheet>
  );
}
