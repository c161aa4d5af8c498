import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import * as yup from 'yup';
import {Banner, EditorScreen, useForm} from '../../components';
import {setPassword} from '../../core/account/accountThunks';
import {requestEmailLink} from '../../core/session/emailLinkThunks';
import {selectUser} from '../../core/session/sessionSlice';
import {
  showToast,
  useAction,
  useAppDispatch,
  useAppSelector,
  useUnsavedChangesGuard,
} from '../../hooks';
import {AuthLink, AuthText} from './AuthScreen';
import {currentPasswordSchema, newPasswordSchema, PasswordField} from './fields';

function PasswordResetLink({email}: {email: string}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {runAction} = useAction();
  const [isLinkSent, setIsLinkSent] = useState(false);
  async function requestResetLink() {
    setIsLinkSent(await runAction(() => dispatch(requestEmailLink(email, true))));
  }
  return isLinkSent ? (
    <Banner
      tone="success"
      icon="email-fast-outline"
      title={t('auth.checkEmail')}
      text={t('auth.linkSent', {email})}
    />
  ) : (
    <AuthLink label={t('auth.forgot')} onPress={requestResetLink} />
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
