import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ActionSheet,
  Banner,
  EditorScreen,
  Field,
  FormTextField,
  SectionHeader,
  SegmentedControl,
} from '../../../components';
import {moveStart} from '../../../domain/calendar/eventForm';
import {formatAmount} from '../../../domain/money';
import {useConfirmDiscard, useDevice} from '../../../hooks';
import type {ScreenProps} from '../../../navigation/routes';
import {DeviceSyncCard} from '../sync/DeviceSync';
import {ClashWarning} from './ClashWarning';
import {EventConflictSheet} from './EventConflictSheet';
import {PeriodFields, RepeatFields, TimeZoneField} from './PeriodFields';
import {ScheduleFields} from './ScheduleFields';
import {SetlistField} from './SetlistField';
import {useEventEditor} from './useEventEditor';

const eventTypes = ['gig', 'rehearsal'] as const;
const statuses = ['tentative', 'confirmed', 'cancelled'] as const;

export function EventEditorScreen({navigation, route}: ScreenProps<'EventEditor'>) {
  const {t} = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  const {locale} = useDevice();
  const {eventId, date, pickedDate} = route.params ?? {};
  const editor = useEventEditor(eventId, date);
  const {form, event, fields, question, closeQuestion} = editor;
  const {values, setValues, setFieldValue} = form;

  useEffect(() => {
    if (pickedDate) {
      setValues(current => moveStart(current, pickedDate, current.startTime));
      navigation.setParams({pickedDate: undefined});
    }
  }, [navigation, pickedDate, setValues]);

  async function confirmDraftDiscard() {
    const isConfirmed = await confirmDiscard(t('calendar.editor.discardDraftTitle'));
    if (isConfirmed) {
      editor.discardChanges();
    }
  }

  return (
    <EditorScreen title={t(eventId ? 'calendar.detail.edit' : 'calendar.newEvent')} form={form}>
      {eventId && !event && (
        <Banner tone="warning" icon="alert-outline" text={t('calendar.editor.deletedText')} />
      )}
      {editor.isDraftRestored && (
        <Banner
          tone="primary"
          icon="history"
          text={t('calendar.editor.draftRestored')}
          action={{label: t('calendar.editor.discardDraft'), onPress: confirmDraftDiscard}}
        />
      )}
      <SegmentedControl
        label={t('calendar.fields.type')}
        options={eventTypes.map(value => ({value, label: t(`calendar.types.${value}`)}))}
        value={values.type}
        onChange={type => setFieldValue('type', type)}
      />
      <FormTextField
        name="title"
        label={t('calendar.fields.title')}
        placeholder={t(`calendar.editor.titlePlaceholders.${values.type}`)}
      />
      <PeriodFields />
      {!eventId && <RepeatFields />}
      <ClashWarning
        eventId={eventId}
        values={values}
        onFindDate={() => navigation.navigate('FindDate', {isPicker: true})}
      />
      <FormTextField
        name="venue"
        label={t('calendar.fields.venue')}
        icon="map-marker-outline"
        placeholder={t('calendar.editor.venuePlaceholder')}
        autoCapitalize="words"
      />
      <SetlistField />
      <FormTextField name="notes" label={t('calendar.fields.notes')} multiline />
      <DeviceSyncCard />
      <ScheduleFields />
      <SectionHeader title={t('calendar.editor.booking')} />
      <Field label={t('calendar.fields.status')}>
        <SegmentedControl
          label={t('calendar.fields.status')}
          options={statuses
            .filter(value => event || value !== 'cancelled')
            .map(value => ({value, label: t(`calendar.statuses.${value}`)}))}
          value={values.status}
          onChange={status => setFieldValue('status', status)}
        />
      </Field>
      <TimeZoneField />
      <FormTextField
        name="contact"
        label={t('calendar.fields.contact')}
        icon="card-account-phone-outline"
        placeholder={t('calendar.editor.contactPlaceholder')}
      />
      <FormTextField
        name="feeText"
        label={t('calendar.editor.feeLabel', {currency: editor.currency})}
        icon="cash"
        inputMode="decimal"
        hint={
          fields.fee &&
          formatAmount(fields.fee.amountMinor, fields.fee.currency, locale.getLanguageTag())
        }
      />
      <ActionSheet
        title={t('calendar.editor.scopeTitle')}
        isOpen={question === 'scope'}
        onClose={closeQuestion}
        actions={[
          {
            label: t('calendar.scope.single'),
            icon: 'calendar-blank-outline',
            onPress: () => editor.saveWithScope('single'),
          },
          {
            label: t('calendar.scope.following'),
            icon: 'calendar-multiple',
            onPress: () => editor.saveWithScope('following'),
          },
        ]}
      />
      {event && (
        <EventConflictSheet
          saved={event}
          edited={fields}
          isOpen={question === 'conflict'}
          onKeepEdited={() => editor.saveOverVersion(event.version)}
          onUseSaved={editor.discardChanges}
          onClose={closeQuestion}
        />
      )}
    </EditorScreen>
  );
}
