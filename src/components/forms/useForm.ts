import {useFormik} from 'formik';
import type {FormikProps, FormikValues} from 'formik';
import {has} from 'lodash';
import {Keyboard} from 'react-native';
import type {Schema} from 'yup';
import {getErrorText, i18n} from '../../locales/i18n';
import {ApiError} from '../../services/api';

interface FormOptions<Values> {
  initialValues: Values;
  schema: Schema;
  onSubmit(values: Values): Promise<unknown>;
}

/** A Formik form that keeps its input when onSubmit rejects, and shows the cause in FormError and the fields. */
export function useForm<Values extends FormikValues>({
  initialValues,
  schema,
  onSubmit,
}: FormOptions<Values>): FormikProps<Values> {
  return useFormik<Values>({
    initialValues,
    validationSchema: schema,
    async onSubmit(values, {setStatus, setFieldError}) {
      Keyboard.dismiss();
      setStatus(undefined);
      try {
        await onSubmit(values);
      } catch (error) {
        setStatus(getErrorText(error));
        Object.keys(error instanceof ApiError ? error.fieldErrors : {})
          .filter(field => has(values, field))
          .forEach(field => setFieldError(field, i18n.t('validation.invalid')));
      }
    },
  });
}
