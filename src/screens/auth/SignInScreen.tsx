import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {FormikProvider} from 'formik';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import * as yup from 'yup';
import {Banner, Button, FormError, SegmentedControl, useForm} from '../../components';
import {selectUnsentCount} from '../../core/account/accountSelectors';
import {logIn} from '../../core/session/authThunks';
import {requestEmailLink} from '../../core/session/emailLinkThunks';
import {selectUser} from '../../core/session/sessionSlice';
import type {RootState} from '../../core/types';
import {useAppDispatch, useAppSelector, useSignOut} from '../../hooks';
import type {AuthParamList} from '../../navigation/routes';
import {AuthLink, AuthScreen} from './AuthScreen';
import {currentPasswordSchema, EmailField, emailSchema, PasswordField} from './fields';
import {LinkSentView} from './LinkSentView';
import {useServerField} from './useServerField';

type Method = 'password' | 'link' | 'reset';

/** After a refused link, the form offers another link of the same kind. */
function selectDefaultMethod(state: RootState): Method {
  const {step, resetEmail} = state.emailLink;
  if (step?.name === 'failed' && !step.retryToken) {
    return resetEmail ? 'reset' : 'link';
  }
  return selectUser(state)?.hasPassword === false ? 'link' : 'password';
}

/** After a 401 the device still holds one user's data, so the form is fixed to that user and server. */
export function SignInScreen({navigation}: NativeStackScreenProps<AuthParamList, 'SignIn'>) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const confirmSignOut = useSignOut();
  const expiredUser = useAppSelector(selectUser);
  const unsentCount = useAppSelector(selectUnsentCount);
  const server = useServerField();
  const passwordRef = useRef<TextInput>(null);
  const defaultMethod = useAppSelector(selectDefaultMethod);
  const [chosenMethod, setChosenMethod] = useState<Method>();
  const method = chosenMethod ?? defaultMethod;
  const [isLinkSent, setIsLinkSent] = useState(false);
  const usesPassword = method === 'password';

  const form = useForm({
    initialValues: {email: expiredUser?.email ?? '', password: '', server: server.initialValue},
    schema: yup.object({
      email: emailSchema,
      password: usesPassword ? currentPasswordSchema : yup.string(),
      server: server.schema,
    }),
    async onSubmit({email, password, server: typedServer}) {
      server.applyValue(typedServer);
      // A link request clears the refused link, and with it defaultMethod.
      setChosenMethod(method);
      if (usesPassword) {
        await dispatch(logIn({email, password}));
      } else {
        await dispatch(requestEmailLink(email, method === 'reset'));
        setIsLinkSent(true);
      }
    },
  });

  function changeMethod(nextMethod: Method) {
    setChosenMethod(nextMethod);
    form.setStatus(undefined);
  }

  const heroTexts = expiredUser
    ? {headline: t('auth.expiredHeadline'), tagline: t('auth.expiredText')}
    : {headline: t('auth.headline'), tagline: t('auth.tagline')};

  if (isLinkSent) {
    return (
      <AuthScreen {...heroTexts} title={t('auth.checkEmail')}>
        <LinkSentView
          email={form.values.email.trim()}
          isPasswordReset={method === 'reset'}
          onBack={() => setIsLinkSent(false)}
        />
      </AuthScreen>
    );
  }

  const links = expiredUser ? (
    <AuthLink label={t('auth.useAnotherAccount')} onPress={() => confirmSignOut('signOut')} />
  ) : (
    <>
      <AuthLink
        prompt={t('auth.newHere')}
        label={t('auth.createAccount')}
        onPress={() =>
          navigation.navigate('SignUp', {email: form.values.email, server: form.values.server})
        }
      />
      {server.openButton}
    </>
  );
  return (
    <FormikProvider value={form}>
      <AuthScreen {...heroTexts} title={t('auth.signIn')} links={links}>
        {unsentCount > 0 && (
          <Banner
            tone="primary"
            icon="clock-outline"
            text={t('auth.expiredUnsent', {count: unsentCount})}
          />
        )}
        <SegmentedControl<Method>
          isOnCard
          label={t('auth.method')}
          options={[
            {value: 'password', label: t('auth.password')},
            {value: 'link', label: t('auth.emailLink')},
          ]}
          value={usesPassword ? 'password' : 'link'}
          onChange={changeMethod}
        />
        <EmailField
          readOnly={!!expiredUser}
          hint={
            usesPassword
              ? undefined
              : t(method === 'reset' ? 'auth.resetHint' : 'auth.emailLinkHint')
          }
          returnKeyType={usesPassword ? 'next' : 'send'}
          submitBehavior="submit"
          onSubmitEditing={() => (usesPassword ? passwordRef.current?.focus() : form.submitForm())}
        />
        {usesPassword && <PasswordField ref={passwordRef} />}
        <FormError />
        {server.field}
        <Button
          label={t(usesPassword ? 'auth.signIn' : 'auth.sendLink')}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
        {usesPassword && (
          <AuthLink label={t('auth.forgot')} onPress={() => changeMethod('reset')} />
        )}
      </AuthScreen>
    </FormikProvider>
  );
}
