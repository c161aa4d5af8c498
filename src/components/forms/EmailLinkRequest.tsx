import {useState} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {requestEmailLink} from '../../core/session/emailLinkThunks';
import {useAction, useAppDispatch} from '../../hooks';
import {Banner} from '../feedback/Banner';

interface EmailLinkRequestProps {
  email: string;
  isPasswordReset: boolean;
  renderPrompt(requestLink: () => Promise<void>): ReactNode;
}

/** Shows the prompt until a link has been sent to email, and then says so. */
export function EmailLinkRequest({email, isPasswordReset, renderPrompt}: EmailLinkRequestProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {runAction} = useAction();
  const [isLinkSent, setIsLinkSent] = useState(false);

  async function requestLink() {
    setIsLinkSent(await runAction(() => dispatch(requestEmailLink(email, isPasswordReset))));
  }

  return isLinkSent ? (
    <Banner
      tone="success"
      icon="email-fast-outline"
      title={t('auth.checkEmail')}
      text={t('auth.linkSent', {email})}
    />
  ) : (
    renderPrompt(requestLink)
  );
}
