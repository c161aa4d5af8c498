import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler, Platform} from 'react-native';
import {Button} from '../../components';
import {requestEmailLink} from '../../core/session/emailLinkThunks';
import {showToast, useAction, useAppDispatch} from '../../hooks';
import {AuthLink, AuthText} from './AuthScreen';

interface LinkSentViewProps {
  email: string;
  isPasswordReset: boolean;
  onBack(): void;
}

export function LinkSentView({email, isPasswordReset, onBack}: LinkSentViewProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {runAction, isRunning} = useAction();

  // This view replaces the first screen's form, so Android's back button would close the app.
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);

  async function resendLink() {
    if (await runAction(() => dispatch(requestEmailLink(email, isPasswordReset)))) {
      showToast(t('auth.sentAgain'));
    }
  }
  return (
    <>
      <AuthText>{t('auth.linkSent', {email})}</AuthText>
      <Button
        variant="tonal"
        icon="email-fast-outline"
        label={t('auth.sendAgain')}
        isLoading={isRunning}
        onPress={resendLink}
      />
      <AuthLink label={t('auth.backToSignIn')} onPress={onBack} />
    </>
  );
}
