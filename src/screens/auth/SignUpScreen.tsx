import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {FormikProvider} from 'formik';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import * as yup from 'yup';
import {Button, FormError, useForm} from '../../components';
import {signUp} from '../../core/session/authThunks';
import {useAppDispatch} from '../../hooks';
import type {AuthParamList} from '../../navigation/routes';
import {AuthLink, AuthScreen} from './AuthScreen';
import {
  DisplayNameField,
  displayNameSchema,
  EmailField,
  emailSchema,
  newPasswordSchema,
  PasswordField,
} from './fields';
import {useServerField} from './useServerField';

export function SignUpScreen({navigation, route}: NativeStackScreenProps<AuthParamList, 'SignUp'>) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const server = useServerField(route.params.server);
  const emailRef = useRef<TextInput>(null);
  const passwordRef = useRef<TextInput>(null);
  const form = useForm({
    initialValues: {
      displayName: '',
      email: route.params.email,
      password: '',
      server: server.initialValue,
    },
    schema: yup.object({
      displayName: displayNameSchema,
      email: emailSchema,
      password: newPasswordSchema,
      server: server.schema,
    }),
    onSubmit({server: typedServer, ...signUpRequest}) {
      server.applyValue(typedServer);
      return dispatch(signUp(signUpRequest));
    },
  });
  const links = (
    <>
      <AuthLink
        prompt={t('auth.haveAccount')}
        label={t('auth.signIn')}
        onPress={navigation.goBack}
      />
      {server.openButton}
    </>
  );
  return (
    <FormikProvider value={form}>
      <AuthScreen headline={t('auth.signUpHeadline')} title={t('auth.createAccount')} links={links}>
        <DisplayNameField
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => emailRef.current?.focus()}
        />
        <EmailField
          ref={emailRef}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordRef.current?.focus()}
        />
        <PasswordField isNew ref={passwordRef} />
        <FormError />
        {server.field}
        <Button
          label={t('auth.signUpAction')}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      </AuthScreen>
    </FormikProvider>
  );
}
