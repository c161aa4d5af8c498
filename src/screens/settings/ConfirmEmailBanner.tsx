import {useTranslation} from 'react-i18next';
import {Banner, EmailLinkRequest} from '../../components';

export function ConfirmEmailBanner({email}: {email: string}) {
  const {t} = useTranslation();
  return (
    <EmailLinkRequest
      email={email}
      isPasswordReset={false}
      renderPrompt={requestLink => (
        <Banner
          tone="primary"
          icon="email-check-outline"
          title={t('settings.confirmEmailTitle')}
          text={t('settings.confirmEmailText')}
          action={{label: t('settings.confirmEmailAction'), onPress: requestLink}}
        />
      )}
    />
  );
}
