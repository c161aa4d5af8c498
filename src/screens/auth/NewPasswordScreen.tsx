import {FormikProvider} from 'formik';
import {useTranslation} from 'react-i18next';
import * as yup from 'yup';
import {Button, FormError, useForm} from '../../components';
import {resetPassword} from '../../core/account/accountThunks';
import {passwordPromptClosed} from '../../core/session/emailLinkSlice';
import type {PasswordPrompt} from '../../core/session/emailLinkSlice';
import {selectUser} from '../../core/session/sessionSlice';
import {showToast, useAppDispatch, useAppSelector} from '../../hooks';
import {AuthLink, AuthScreen, AuthText} from './AuthScreen';
import {newPasswordSchema, PasswordField} from './fields';

const schema = yup.object({password: newPasswordSchema});

/** Follows an email link, which stands in for the current password. */
export function NewPasswordScreen({reason}: {reason: PasswordPrompt}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const email = useAppSelector(selectUser)?.email;
  const form = useForm({
    initialValues: {password: ''},
    schema,
    async onSubmit({password}) {
      await dispatch(resetPassword(password));
      showToast(t('auth.passwordSaved'));
    },
  });
  return (
    <FormikProvider value={form}>
      <AuthScreen
        headline={t('auth.nameHeadline')}
        tagline={email}
        title={t('auth.newPasswordTitle')}>
        <AuthText>{t(`auth.newPasswordReasons.${reason}`)}</AuthText>
        <PasswordField isNew label={t('auth.newPassword')} />
        <FormError />
        <Button
          label={t('auth.savePassword')}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
        <AuthLink label={t('auth.notNow')} onPress={() => dispatch(passwordPromptClosed())} />
      </AuthScreen>
    </FormikProvider>
  );
}
