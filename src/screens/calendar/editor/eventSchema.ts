import * as yup from 'yup';
import {createTextSchema} from '../../../components';
import {
  countSeriesEvents,
  MAX_EVENT_DAYS,
  MAX_SERIES_LENGTH,
  toPeriod,
} from '../../../domain/calendar/eventForm';
import type {EventFormValues} from '../../../domain/calendar/eventForm';
import {parseAmount} from '../../../domain/money';
import {DAY_MS} from '../../../domain/timeUnits';
import {i18n} from '../../../locales/i18n';
import {fieldLimits} from '../../../services/api/fieldLimits.generated';

/** A field whose validity depends on other fields. findError returns the message, if any. */
function createDependentSchema(findError: (values: EventFormValues) => string | false) {
  return yup.string().test((_value, {parent, createError}) => {
    const message = findError(parent);
    return message ? createError({message}) : true;
  });
}

export function createEventSchema(currency: string, locale: string) {
  const limits = fieldLimits.EventFields;
  return yup.object({
    title: createTextSchema(limits.title),
    venue: createTextSchema(limits.venue),
    notes: createTextSchema(limits.notes),
    contact: createTextSchema(limits.contact),
    schedule: yup.array(yup.object({label: createTextSchema(fieldLimits.EventScheduleItem.label)})),
    endTime: createDependentSchema(values => {
      const {start, end} = toPeriod(values);
      const durationMs = Date.parse(end) - Date.parse(start);
      if (durationMs <= 0) {
        return i18n.t('calendar.editor.endBeforeStart');
      }
      return (
        durationMs > MAX_EVENT_DAYS * DAY_MS &&
        i18n.t('calendar.editor.tooLong', {max: MAX_EVENT_DAYS})
      );
    }),
    repeatUntil: createDependentSchema(values => {
      const count = countSeriesEvents(values);
      if (count === 0) {
        return i18n.t('calendar.editor.untilBeforeStart');
      }
      return (
        count > MAX_SERIES_LENGTH &&
        i18n.t('calendar.editor.seriesTooLong', {count, max: MAX_SERIES_LENGTH})
      );
    }),
    feeText: createDependentSchema(({feeText}) => {
      if (!feeText?.trim()) {
        return false;
      }
      const parsed = parseAmount(feeText, currency, locale);
      return (
        'errorCode' in parsed && i18n.t(`calendar.editor.feeErrors.${parsed.errorCode}`, {currency})
      );
    }),
  });
}
