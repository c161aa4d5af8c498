import {strToU8} from 'fflate';
import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import * as yup from 'yup';
import {createTextSchema, FormTextField} from '../../components';
import type {TextFieldProps} from '../../components';
import {i18n} from '../../locales/i18n';
import {fieldLimits} from '../../services/api';

const limits = fieldLimits.SignUpRequest;

export const emailSchema = createTextSchema(limits.email).test(
  'format',
  i18n.t('auth.emailInvalid'),
  (text = '') => /^[^\s@]+@[^\s@]+$/.test(text.trim()),
);

export const displayNameSchema = createTextSchema(limits.displayName);

export const currentPasswordSchema = yup.string().required(i18n.t('validation.required'));

export const newPasswordSchema = createTextSchema(limits.password).test(
  'byteLength',
  i18n.t('auth.passwordTooLong', {max: limits.password.maxLength}),
  (text = '') => strToU8(text).length <= limits.password.maxLength,
);

type FieldProps = Partial<TextFieldProps>;

export function EmailField(props: FieldProps) {
  const {t} = useTranslation();
  return (
    <FormTextField
      name="email"
      label={t('auth.email')}
      icon="email-outline"
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function DisplayNameField(props: FieldProps) {
  const {t} = useTranslation();
  return (
    <FormTextField
      name="displayName"
      label={t('auth.name')}
      hint={t('auth.nameHint')}
      icon="account-outline"
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      {...props}
    />
  );
}

/** Its return key submits the form. */
export function PasswordField({
  isNew = false,
  ...props
}: FieldProps & {name?: string; isNew?: boolean}) {
  const {t} = useTranslation();
  const {submitForm} = useFormikContext();
  return (
    <FormTextField
      isPassword
      name="password"
      label={t('auth.password')}
      hint={isNew ? t('auth.passwordHint', {min: limits.password.minLength}) : undefined}
      icon="lock-outline"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      onSubmitEditing={submitForm}
      {...props}
    />
  );
}
