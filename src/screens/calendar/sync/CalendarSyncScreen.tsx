import {useTranslation} from 'react-i18next';
import {Screen, ScreenHeader, SectionHeader} from '../../../components';
import {DeviceSyncCard} from './DeviceSync';
import {SubscriptionCard} from './SubscriptionCard';

export function CalendarSyncScreen() {
  const {t} = useTranslation();
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('calendar.deviceSync.title')}
          subtitle={t('calendar.deviceSync.subtitle')}
        />
      }
      needsBandData={false}
      offlineText={t('calendar.subscription.offlineText')}>
      <SectionHeader title={t('calendar.subscription.phoneSection')} />
      <DeviceSyncCard />
      <SectionHeader title={t('calendar.subscription.section')} />
      <SubscriptionCard />
    </Screen>
  );
}
