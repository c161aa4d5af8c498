import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ActionSheet,
  Banner,
  ErrorState,
  IconTile,
  ListRow,
  RowCard,
  Screen,
  ScreenHeader,
  SectionHeader,
  Skeleton,
  Switch,
  Text,
} from '../../components';
import type {IconName} from '../../components';
import {selectIsOffline} from '../../core/connection/connectionSlice';
import {reminderLeadChanged} from '../../core/notifications/notificationsSlice';
import {
  loadNotificationSettings,
  requestNotificationPermission,
  saveNotificationSettings,
} from '../../core/notifications/notificationThunks';
import {useAction, useAppDispatch, useAppSelector, useDevice} from '../../hooks';
import {getErrorText} from '../../locales/i18n';
import type {NotificationSettings} from '../../services/api';

const REMINDER_LEAD_MINUTES = [0, 60, 180, 1440] as const;

const settingIcons: Record<keyof NotificationSettings, IconName> = {
  announcements: 'bullhorn-outline',
  directMessages: 'chat-outline',
  mentions: 'at',
  replies: 'reply-outline',
  eventChanges: 'calendar-edit-outline',
  announcementEmails: 'email-outline',
};

/** Shows while the system blocks notifications. It checks again on return from the phone's settings. */
function PermissionBanner() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {notifications, appLifecycle} = useDevice();
  const isInForeground = useAppSelector(state => state.connection.isInForeground);
  const hasAsked = useAppSelector(state => state.notifications.hasAskedPermission);
  const [hasPermission, setHasPermission] = useState(true);
  useEffect(() => {
    notifications.hasPermission().then(setHasPermission);
  }, [notifications, isInForeground, hasAsked]);

  const action = hasAsked
    ? {label: t('common.openSettings'), onPress: appLifecycle.openSettings}
    : {label: t('notifications.turnOn'), onPress: () => dispatch(requestNotificationPermission())};
  return hasPermission ? null : (
    <Banner
      tone="danger"
      icon="bell-off-outline"
      title={t('notifications.deniedTitle')}
      text={t('notifications.deniedText')}
      action={action}
    />
  );
}

function SettingRows() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {runAction} = useAction();
  const settings = useAppSelector(state => state.notifications.settings);
  const isOffline = useAppSelector(selectIsOffline);
  const emailHint = t(
    useDevice().pushService ? 'notifications.emailHintWithPush' : 'notifications.emailHint',
  );
  const [errorText, setErrorText] = useState<string>();
  const loadSettings = useCallback(
    () => dispatch(loadNotificationSettings()).catch(error => setErrorText(getErrorText(error))),
    [dispatch],
  );
  useEffect(() => {
    loadSettings();
  }, [loadSettings, isOffline]);

  if (!settings) {
    return errorText ? (
      <ErrorState title={t('notifications.loadError')} text={errorText} onRetry={loadSettings} />
    ) : (
      <Skeleton rowCounts={[6]} />
    );
  }
  return (
    <RowCard>
      {(Object.keys(settingIcons) as (keyof NotificationSettings)[]).map(name => (
        <ListRow
          key={name}
          title={t(`notifications.settings.${name}`)}
          subtitle={name === 'announcementEmails' ? emailHint : undefined}
          leading={<IconTile icon={settingIcons[name]} />}
          accessory={
            <Switch
              label={t(`notifications.settings.${name}`)}
              value={settings[name]}
              isDisabled={isOffline}
              onChange={value =>
                runAction(() => dispatch(saveNotificationSettings({...settings, [name]: value})))
              }
            />
          }
        />
      ))}
    </RowCard>
  );
}

function ReminderRow() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const leadMinutes = useAppSelector(state => state.notifications.reminderLeadMinutes);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const actions = REMINDER_LEAD_MINUTES.map(minutes => ({
    label: t(`notifications.leads.${minutes}`),
    icon: minutes === 0 ? ('bell-off-outline' as const) : ('clock-outline' as const),
    isSelected: minutes === leadMinutes,
    onPress: () => dispatch(reminderLeadChanged(minutes)),
  }));
  return (
    <>
      <RowCard>
        <ListRow
          hasChevron
          title={t('notifications.reminders')}
          subtitle={actions.find(action => action.isSelected)?.label}
          leading={<IconTile icon="alarm" />}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowCard>
      <ActionSheet
        title={t('notifications.reminders')}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        actions={actions}
      />
    </>
  );
}

export function NotificationSettingsScreen() {
  const {t} = useTranslation();
  const {pushService} = useDevice();
  return (
    <Screen
      header={
        <ScreenHeader title={t('notifications.title')} subtitle={t('notifications.subtitle')} />
      }
      offlineText={t('notifications.offline')}
      needsBandData={false}>
      <PermissionBanner />
      <SectionHeader title={t('notifications.tellMe')} />
      <SettingRows />
      <SectionHeader title={t('notifications.thisPhone')} />
      <ReminderRow />
      <Text variant="caption" color="textMuted" align="center">
        {t('notifications.muteHint')} {!pushService && t('notifications.delayHint')}
      </Text>
    </Screen>
  );
}
