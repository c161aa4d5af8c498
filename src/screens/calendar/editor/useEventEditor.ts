import {isEqual} from 'lodash';
import {useEffect, useMemo, useRef, useState} from 'react';
import {v4 as createUuid} from 'uuid';
import {useForm} from '../../../components';
import {selectActiveBand} from '../../../core/bands/bandSelectors';
import {createEvent, updateEvent} from '../../../core/calendar/eventThunks';
import {
  createFormValues,
  intervalWeeksByRepeat,
  moveStart,
  toEventFields,
  toFormValues,
} from '../../../domain/calendar/eventForm';
import type {EventFormValues} from '../../../domain/calendar/eventForm';
import {parseAmount} from '../../../domain/money';
import {
  useAppDispatch,
  useAppSelector,
  useDevice,
  useDraft,
  useRecord,
  useToday,
  useUnsavedChangesGuard,
} from '../../../hooks';
import {hasErrorCode} from '../../../services/api';
import type {EventFields, SeriesScope} from '../../../services/api';
import {createEventSchema} from './eventSchema';

interface EventDraft {
  /** The ID for a create. It is kept with the draft, so that saving twice makes one event. */
  newId: string;
  values: EventFormValues;
}

/** The form of a new event on date, or of eventId, with its draft and the questions that a save can raise. */
export function useEventEditor(eventId: string | undefined, date: string | undefined) {
  const dispatch = useAppDispatch();
  const {locale} = useDevice();
  const today = useToday();
  const event = useRecord('events', eventId);
  const bandCurrency = useAppSelector(
    state => selectActiveBand(state)?.currency ?? locale.getCurrency(),
  );
  const currency = event?.fee?.currency ?? bandCurrency;
  const languageTag = locale.getLanguageTag();
  const {
    initialValue: draft,
    saveDraft,
    clearDraft,
  } = useDraft<EventDraft>(`event/${eventId ?? 'new'}`);
  const getSavedValues = () =>
    event
      ? toFormValues(event, languageTag)
      : createFormValues(date ?? today, locale.getTimeZone());
  const [savedValues, setSavedValues] = useState(getSavedValues);
  // A draft outlives a create whose response was lost. Reusing that ID would overwrite the event.
  const isDraftIdUsed = useRecord('events', draft?.newId) !== undefined;
  const [newId, setNewId] = useState(() => (draft && !isDraftIdUsed ? draft.newId : createUuid()));
  const [isDraftRestored, setIsDraftRestored] = useState(draft !== undefined);
  const [question, setQuestion] = useState<'scope' | 'conflict'>();
  const chosenScope = useRef<SeriesScope>(undefined);
  // Formik submits the values of the last render, so a version chosen just before cannot be one of them.
  const overwrittenVersion = useRef<number>(undefined);
  const [initialValues] = useState(() =>
    draft && date
      ? moveStart(draft.values, date, draft.values.startTime)
      : (draft?.values ?? savedValues),
  );
  const schema = useMemo(() => createEventSchema(currency, languageTag), [currency, languageTag]);

  function toFields(values: EventFormValues): EventFields {
    const amount = parseAmount(values.feeText, currency, languageTag);
    return toEventFields(
      values,
      'amountMinor' in amount ? {amountMinor: amount.amountMinor, currency} : undefined,
    );
  }

  /** Resolves with false when it asks a question instead. */
  async function saveValues(values: EventFormValues): Promise<boolean> {
    if (!event) {
      const repeat =
        values.repeat === 'none'
          ? undefined
          : {intervalWeeks: intervalWeeksByRepeat[values.repeat], until: values.repeatUntil};
      await dispatch(createEvent({...toFields(values), id: newId, repeat})).catch(error => {
        if (hasErrorCode(error, 'resource_deleted')) {
          setNewId(createUuid());
        }
        throw error;
      });
      return true;
    }
    const scope = event.seriesId ? chosenScope.current : 'single';
    if (!scope) {
      setQuestion('scope');
      return false;
    }
    chosenScope.current = undefined;
    const version = overwrittenVersion.current ?? values.version;
    try {
      await dispatch(updateEvent(event, {...toFields(values), version}, scope));
      return true;
    } catch (error) {
      if (!hasErrorCode(error, 'version_conflict')) {
        throw error;
      }

      setQuestion('conflict');
      return false;
    }
  }

  const form = useForm<EventFormValues>({
    initialValues,
    schema,
    async onSubmit(values) {
      if (await saveValues(values)) {
        clearDraft();
        closeEditor();
      }
    },
  });
  const hasChanges = !isEqual(form.values, savedValues);
  const {closeEditor} = useUnsavedChangesGuard(hasChanges, clearDraft);
  useEffect(() => {
    if (hasChanges) {
      saveDraft({newId, values: form.values});
    } else {
      clearDraft();
    }
  }, [clearDraft, form.values, hasChanges, newId, saveDraft]);

  return {
    form,
    event,
    currency,
    /** The form's values as the request would carry them. */
    fields: toFields(form.values),
    isDraftRestored,
    question,
    closeQuestion: () => setQuestion(undefined),
    saveWithScope(scope: SeriesScope) {
      chosenScope.current = scope;
      return form.submitForm();
    },
    saveOverVersion(version: number) {
      overwrittenVersion.current = version;
      return form.submitForm();
    },
    discardChanges() {
      const values = getSavedValues();
      setSavedValues(values);
      setNewId(createUuid());
      overwrittenVersion.current = undefined;
      setIsDraftRestored(false);
      form.resetForm({values});
    },
  };
}
