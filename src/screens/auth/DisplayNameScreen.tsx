import {FormikProvider} from 'formik';
import {useTranslation} from 'react-i18next';
import * as yup from 'yup';
import {Button, FormError, useForm} from '../../components';
import {setDisplayName} from '../../core/account/accountThunks';
import {selectUser} from '../../core/session/sessionSlice';
import {useAppDispatch, useAppSelector, useSignOut} from '../../hooks';
import {AuthLink, AuthScreen} from './AuthScreen';
import {DisplayNameField, displayNameSchema} from './fields';

const schema = yup.object({displayName: displayNameSchema});

/** Completes a sign-up by email link. */
export function DisplayNameScreen() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const confirmSignOut = useSignOut();
  const email = useAppSelector(selectUser)?.email;
  const form = useForm({
    initialValues: {displayName: ''},
    schema,
    onSubmit: ({displayName}) => dispatch(setDisplayName(displayName)),
  });
  return (
    <FormikProvider value={form}>
      <AuthScreen
        headline={t('auth.nameHeadline')}
        tagline={email}
        title={t('auth.nameTitle')}
        links={
          <AuthLink label={t('auth.useAnotherAccount')} onPress={() => confirmSignOut('signOut')} />
        }>
        <DisplayNameField autoFocus returnKeyType="go" onSubmitEditing={form.submitForm} />
        <FormError />
        <Button
          label={t('auth.continue')}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      </AuthScreen>
    </FormikProvider>
  );
}
