import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {EmptyState, Screen, ScreenHeader} from '../../components';

export function MissingSongScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader title={t('songs.view.title')} />}>
      <EmptyState
        icon="music-off"
        title={t('songs.view.missingTitle')}
        text={t('songs.view.missingText')}
        action={{variant: 'tonal', label: t('common.back'), onPress: navigation.goBack}}
      />
    </Screen>
  );
}
