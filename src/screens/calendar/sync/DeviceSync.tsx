import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Banner, Button, Icon, ListRow, RowCard, Switch} from '../../../components';
import {calendarProblemDismissed} from '../../../core/calendar/deviceCalendarSlice';
import {
  selectCalendarSyncProblem,
  selectIsCalendarSyncEnabled,
  setCalendarSyncEnabled,
  syncDeviceCalendar,
} from '../../../core/calendar/deviceCalendarSync';
import {useAction, useAppDispatch, useAppSelector, useDevice} from '../../../hooks';

export function CalendarSyncBanner({isDismissible = false}: {isDismissible?: boolean}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {appLifecycle} = useDevice();
  const problem = useAppSelector(selectCalendarSyncProblem);

  if (problem === 'writeFailed') {
    const action = {label: t('common.tryAgain'), onPress: () => dispatch(syncDeviceCalendar())};
    return (
      <Banner
        tone="warning"
        icon="calendar-alert"
        title={t('calendar.deviceSync.failedTitle')}
        text={t('calendar.deviceSync.failedText')}
        action={action}
      />
    );
  }
  if (problem === 'permissionDenied') {
    const action = {label: t('common.openSettings'), onPress: () => appLifecycle.openSettings()};
    return (
      <View>
        <Banner
          tone="danger"
          icon="calendar-lock-outline"
          title={t('calendar.deviceSync.deniedTitle')}
          text={t('calendar.deviceSync.deniedText')}
          action={action}
        />
        {isDismissible && (
          <Button
            variant="text"
            size="small"
            label={t('calendar.deviceSync.dismiss')}
            onPress={() => dispatch(calendarProblemDismissed())}
          />
        )}
      </View>
    );
  }
  return null;
}

/** The switch takes effect at once and for the whole band, also inside the event editor. */
export function DeviceSyncCard() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {runAction} = useAction();
  const isEnabled = useAppSelector(selectIsCalendarSyncEnabled);
  const label = t('calendar.deviceSync.toggle');
  return (
    <>
      <RowCard>
        <ListRow
          title={label}
          subtitle={t('calendar.deviceSync.toggleHint')}
          leading={<Icon name="calendar-sync-outline" color="textMuted" />}
          accessory={
            <Switch
              label={label}
              value={isEnabled}
              onChange={value => runAction(() => dispatch(setCalendarSyncEnabled(value)))}
            />
          }
        />
      </RowCard>
      <CalendarSyncBanner />
    </>
  );
}
