import {useTranslation} from 'react-i18next';
import {decodeMentions} from '../../domain/chat/messageText';
import {showToast, useDevice, useMemberNames} from '../../hooks';

/** Returns a function that copies the text of a message, with its mentions as names. */
export function useCopyText(): (text: string) => void {
  const {t} = useTranslation();
  const {clipboard} = useDevice();
  const {getFullName} = useMemberNames();
  return text => {
    clipboard.copyText(decodeMentions(text, getFullName));
    showToast(t('common.copied'));
  };
}
