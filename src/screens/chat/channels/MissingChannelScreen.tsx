import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {EmptyState, Screen, ScreenHeader} from '../../../components';

export function MissingChannelScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader title={t('chat.title')} />}>
      <EmptyState
        icon="message-off-outline"
        title={t('chat.goneTitle')}
        text={t('chat.goneText')}
        action={{label: t('common.back'), onPress: navigation.goBack}}
      />
    </Screen>
  );
}
