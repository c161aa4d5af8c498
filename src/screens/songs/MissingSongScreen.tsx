import {useTranslation} from 'react-i18next';
import {MissingRecordScreen} from '../../components';

export function MissingSongScreen() {
  const {t} = useTranslation();
  return (
    <MissingRecordScreen
      headerTitle={t('songs.view.title')}
      icon="music-off"
      title={t('songs.view.missingTitle')}
      text={t('songs.view.missingText')}
    />
  );
}
