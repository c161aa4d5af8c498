import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components';
import {requestEmailLink} from '../../core/session/emailLinkThunks';
import {useAction, useAppDispatch} from '../../hooks';

export function ConfirmEmailBanner({email}: {email: string}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {runAction} = useAction();
  const [isLinkSent, setIsLinkSent] = useState(false);
  async function requestLink() {
    setIsLinkSent(await runAction(() => dispatch(requestEmailLink(email, false))));
  }
  return isLinkSent ? (
    <Banner
      tone="success"
      icon="email-fast-outline"
      title={t('auth.checkEmail')}
      text={t('auth.linkSent', {email})}
    />
  ) : (
    <Banner
      tone="primary"
      icon="email-check-outline"
      title={t('settings.confirmEmailTitle')}
      text={t('settings.confirmEmailText')}
      action={{label: t('settings.confirmEmailAction'), onPress: requestLink}}
    />
  );
}
