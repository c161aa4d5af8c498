import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components';
import {selectCanManage} from '../../../core/bands/bandSelectors';
import {setEventStatus} from '../../../core/calendar/eventThunks';
import {selectIsOffline} from '../../../core/connection/connectionSlice';
import {showToast, useAction, useAppDispatch, useAppSelector} from '../../../hooks';
import type {Event} from '../../../services/api';

/** Explains a cancelled or tentative event, and lets its managers confirm a tentative one. */
export function StatusBanner({event}: {event: Event}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {runAction} = useAction();
  const canConfirm = useAppSelector(
    state => selectCanManage(state, event) && !selectIsOffline(state),
  );

  async function confirmEvent() {
    if (await runAction(() => dispatch(setEventStatus(event, 'confirmed')))) {
      showToast(t('calendar.detail.confirmed'));
    }
  }

  switch (event.status) {
    case 'cancelled':
      return (
        <Banner
          tone="danger"
          icon="calendar-remove-outline"
          title={t('calendar.statuses.cancelled')}
          text={t('calendar.detail.cancelledText')}
        />
      );
    case 'tentative':
      return (
        <Banner
          tone="warning"
          icon="calendar-question-outline"
          title={t('calendar.statuses.tentative')}
          text={t('calendar.detail.tentativeText')}
          action={
            canConfirm ? {label: t('calendar.detail.confirm'), onPress: confirmEvent} : undefined
          }
        />
      );
    case 'confirmed':
      return null;
  }
}
