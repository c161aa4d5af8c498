import {useTranslation} from 'react-i18next';
import {MissingRecordScreen} from '../../../components';

export function MissingChannelScreen() {
  const {t} = useTranslation();
  return (
    <MissingRecordScreen
      headerTitle={t('chat.title')}
      icon="message-off-outline"
      title={t('chat.goneTitle')}
      text={t('chat.goneText')}
    />
  );
}
