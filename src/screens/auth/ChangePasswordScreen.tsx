import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import * as yup from 'yup';
import {EditorScreen, useForm, EmailLinkRequest} from '../../components';
import {setPassword} from '../../core/account/accountThunks';
import {selectUser} from '../../core/session/sessionSlice';
import {showToast, useAppDispatch, useAppSelector, useUnsavedChangesGuard} from '../../hooks';
import {AuthLink, AuthText} from './AuthScreen';
import {currentPasswordSchema, newPasswordSchema, PasswordField} from './fields';

function PasswordResetLink({email}: {email: string}) {
  const {t} = useTranslation();
  return (
    <EmailLinkRequest
      email={email}
      isPasswordReset
      renderPrompt={requestLink => <AuthLink label={t('auth.forgot')} onPress={requestLink} />}
    />
  );
}

export function ChangePasswordScreen() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {email = '', hasPassword = false} = useAppSelector(selectUser) ?? {};
  const newPasswordRef = useRef<TextInput>(null);
  const form = useForm({
    initialValues: {currentPassword: '', password: ''},
    schema: yup.object({
      currentPassword: hasPassword ? currentPasswordSchema : yup.string(),
      password: newPasswordSchema,
    }),
    async onSubmit(setPasswordRequest) {
      await dispatch(setPassword(setPasswordRequest));
      showToast(t('auth.passwordSaved'));
      closeEditor();
    },
  });
  const {closeEditor} = useUnsavedChangesGuard(form.dirty);
  return (
    <EditorScreen
      title={t(hasPassword ? 'auth.changePassword' : 'auth.setPassword')}
      form={form}
      needsBandData={false}>
      {hasPassword && (
        <PasswordField
          name="currentPassword"
          label={t('auth.currentPassword')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => newPasswordRef.current?.focus()}
        />
      )}
      {hasPassword && <PasswordResetLink email={email} />}
      <PasswordField isNew ref={newPasswordRef} label={t('auth.newPassword')} />
      <AuthText>{t('auth.otherPhonesHint')}</AuthText>
    </EditorScreen>
  );
}
