import {useTranslation} from 'react-i18next';
import {MissingRecordScreen} from '../../components';
import {selectSetlistContent} from '../../core/setlists/setlistSelectors';
import {useAppSelector} from '../../hooks';
import type {ScreenProps} from '../../navigation/routes';
import {SetlistBuilder} from './SetlistBuilder';

export function SetlistScreen({route, navigation}: ScreenProps<'Setlist'>) {
  const {t} = useTranslation();
  const {setlistId} = route.params;
  const content = useAppSelector(state => selectSetlistContent(state, setlistId));
  if (!content) {
    return (
      <MissingRecordScreen
        headerTitle={t('setlists.title')}
        icon="playlist-remove"
        title={t('setlists.missingTitle')}
        text={t('setlists.missingText')}
      />
    );
  }
  return (
    <SetlistBuilder
      key={setlistId}
      setlistId={setlistId}
      content={content}
      onCopyCreated={copyId => navigation.setParams({setlistId: copyId})}
    />
  );
}
