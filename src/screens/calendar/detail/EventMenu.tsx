import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ActionSheet} from '../../../components';
import type {SheetAction} from '../../../components';
import {useEventFormats} from '../../../components/calendar/useEventFormats';
import {selectCanManage} from '../../../core/bands/bandSelectors';
import {deleteEvent, setEventStatus} from '../../../core/calendar/eventThunks';
import {resolveSchedule} from '../../../domain/calendar/eventTime';
import {
  showToast,
  useAction,
  useAppDispatch,
  useAppSelector,
  useConfirm,
  useDevice,
  useGoBack,
  useOnlineOnlyAction,
} from '../../../hooks';
import type {Event, SeriesScope} from '../../../services/api';

export function EventMenu({
  event,
  isOpen,
  onClose,
}: {
  event: Event;
  isOpen: boolean;
  onClose(): void;
}) {
  const {t} = useTranslation();
  const goBack = useGoBack();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const {sharing} = useDevice();
  const {runAction} = useAction();
  const {formatPeriod, formatClockTime} = useEventFormats();
  const canManage = useAppSelector(state => selectCanManage(state, event));
  const onlineOnly = useOnlineOnlyAction();

  function shareDetails() {
    const schedule = resolveSchedule(event).map(
      item => `${formatClockTime(item.time)} ${item.label}`,
    );
    const lines = [event.title, formatPeriod(event), event.venue, ...schedule];
    return runAction(() => sharing.shareText(lines.filter(Boolean).join('\n')));
  }

  async function confirmCancellation() {
    const isConfirmed = await confirm({
      title: t('calendar.detail.cancelTitle', {title: event.title}),
      text: t('calendar.detail.cancelText'),
      confirmLabel: t('calendar.detail.cancel'),
      cancelLabel: t('calendar.detail.keep'),
    });
    if (isConfirmed) {
      await runAction(() => dispatch(setEventStatus(event, 'cancelled')));
    }
  }

  async function confirmDeletion(scope: SeriesScope) {
    const isConfirmed = await confirm({
      title: t(`calendar.detail.deleteTitles.${scope}`, {title: event.title}),
      text: t('calendar.detail.deleteText'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed && (await runAction(() => dispatch(deleteEvent(event, scope))))) {
      showToast(t('calendar.detail.deleted'));
      goBack();
    }
  }

  const buildDeleteAction = (scope: SeriesScope): SheetAction => ({
    label: t(`calendar.detail.deleteActions.${scope}`),
    icon: scope === 'single' ? 'delete-outline' : 'delete-sweep-outline',
    isDestructive: true,
    ...onlineOnly,
    onPress: () => confirmDeletion(scope),
  });

  return (
    <ActionSheet
      title={event.title}
      isOpen={isOpen}
      onClose={onClose}
      actions={[
        {label: t('calendar.detail.share'), icon: 'share-variant-outline', onPress: shareDetails},
        {
          label: t('calendar.deviceSync.toggle'),
          icon: 'calendar-sync-outline',
          onPress: () => navigation.navigate('CalendarSync'),
        },
        canManage &&
          event.status !== 'cancelled' && {
            label: t('calendar.detail.cancel'),
            icon: 'calendar-remove-outline',
            ...onlineOnly,
            onPress: confirmCancellation,
          },
        canManage && buildDeleteAction('single'),
        canManage && event.seriesId !== undefined && buildDeleteAction('following'),
      ]}
    />
  );
}
