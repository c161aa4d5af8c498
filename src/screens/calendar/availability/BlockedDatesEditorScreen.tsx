import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import * as yup from 'yup';
import {
  Banner,
  Button,
  createTextSchema,
  DateField,
  EditorScreen,
  FormDateField,
  FormTextField,
  useForm,
} from '../../../components';
import {useEventFormats} from '../../../components/calendar/useEventFormats';
import {selectEvents} from '../../../core/calendar/calendarSelectors';
import {
  deleteUnavailability,
  saveUnavailability,
} from '../../../core/calendar/unavailabilityThunks';
import {selectIsOffline} from '../../../core/connection/connectionSlice';
import {EVENT_DATE_LIMITS} from '../../../domain/calendar/eventForm';
import {getOverlappedDates} from '../../../domain/calendar/eventTime';
import {doRangesOverlap} from '../../../domain/calendar/plainDate';
import type {DateRange} from '../../../domain/calendar/plainDate';
import {
  useAction,
  useAppDispatch,
  useAppSelector,
  useConfirm,
  useRecord,
  useToday,
  useUnsavedChangesGuard,
} from '../../../hooks';
import {i18n} from '../../../locales/i18n';
import type {ScreenProps} from '../../../navigation/routes';
import type {Unavailability} from '../../../services/api';
import {fieldLimits} from '../../../services/api/fieldLimits.generated';

const schema = yup.object({
  to: yup
    .string()
    .test(
      'order',
      i18n.t('calendar.blockedDates.toBeforeFrom'),
      (to = '', {parent}) => to >= parent.from,
    ),
  reason: createTextSchema(fieldLimits.UnavailabilityFields.reason),
});

export function BlockedDatesEditorScreen({route}: ScreenProps<'BlockedDatesEditor'>) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const today = useToday();
  const {runAction, isRunning} = useAction();
  const {formatDateRange} = useEventFormats();
  const isOffline = useAppSelector(selectIsOffline);
  const stored = useRecord('unavailabilities', route.params?.unavailabilityId);
  const [id] = useState(() => stored?.id ?? createUuid());

  const form = useForm({
    initialValues: {
      from: stored?.from ?? today,
      to: stored?.to ?? today,
      reason: stored?.reason ?? '',
    },
    schema,
    async onSubmit(fields) {
      await dispatch(saveUnavailability(id, fields));
      closeEditor();
    },
  });
  const {closeEditor} = useUnsavedChangesGuard(form.dirty);
  const {values} = form;

  function changeFirstDay(from: string) {
    const isSingleDay = values.from === values.to;
    form.setValues({...values, from, to: isSingleDay || values.to < from ? from : values.to});
  }

  async function confirmDeletion(range: Unavailability) {
    const isConfirmed = await confirm({
      title: t('calendar.blockedDates.deleteTitle', {dates: formatDateRange(range)}),
      text: t('calendar.blockedDates.deleteText'),
      confirmLabel: t('calendar.blockedDates.deleteConfirm'),
    });
    if (isConfirmed && (await runAction(() => dispatch(deleteUnavailability(range))))) {
      closeEditor();
    }
  }

  return (
    <EditorScreen
      title={t(
        route.params?.unavailabilityId ? 'calendar.blockedDates.edit' : 'calendar.blockedDates.add',
      )}
      form={form}>
      <DateField
        {...EVENT_DATE_LIMITS}
        mode="date"
        label={t('calendar.blockedDates.from')}
        value={values.from}
        onChange={changeFirstDay}
      />
      <FormDateField
        {...EVENT_DATE_LIMITS}
        name="to"
        mode="date"
        label={t('calendar.blockedDates.to')}
      />
      <FormTextField
        name="reason"
        label={t('calendar.blockedDates.reason')}
        hint={t('calendar.blockedDates.reasonHint')}
      />
      <EventClashBanner range={values} />
      {stored && (
        <Button
          variant="text"
          color="danger"
          label={t('calendar.blockedDates.delete')}
          isLoading={isRunning}
          isDisabled={isOffline}
          onPress={() => confirmDeletion(stored)}
        />
      )}
    </EditorScreen>
  );
}

function EventClashBanner({range}: {range: DateRange}) {
  const {t} = useTranslation();
  const events = useAppSelector(selectEvents).filter(
    event => event.status !== 'cancelled' && doRangesOverlap(range, getOverlappedDates(event)),
  );
  if (events.length === 0) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="alert-outline"
      title={t('calendar.blockedDates.clash', {count: events.length, title: events[0].title})}
      text={t('calendar.blockedDates.clashText')}
    />
  );
}
