import {useTranslation} from 'react-i18next';
import * as yup from 'yup';
import {createIntegerTextSchema, createTextSchema, FormTextField} from '../../components';
import type {OrderedItem} from '../../domain/setlists';
import {fieldLimits} from '../../services/api';
import {FormSheet} from './FormSheet';

const limits = fieldLimits.SetlistItemInput;
const detailSchema = yup.object({
  label: createTextSchema(limits.label),
  minutes: createIntegerTextSchema({minimum: 0, maximum: limits.durationSec.maximum / 60}),
  note: createTextSchema(limits.note),
});

interface RowDetailsSheetProps {
  title: string;
  isOpen: boolean;
  onClose(): void;
  item: OrderedItem;
  onChange(changes: Partial<OrderedItem>): void;
}

/** Edits the note of item, and also the name and the length of a break. */
export function RowDetailsSheet({item, onChange, ...sheetProps}: RowDetailsSheetProps) {
  const {t} = useTranslation();
  const isBreak = item.type === 'break';
  return (
    <FormSheet
      {...sheetProps}
      submitsOnClose
      submitLabel={t('common.done')}
      schema={detailSchema}
      initialValues={{
        label: item.label ?? '',
        minutes: item.durationSec === undefined ? '' : String(Math.round(item.durationSec / 60)),
        note: item.note ?? '',
      }}
      onSubmit={({label, minutes, note}) =>
        onChange({
          label: label.trim(),
          durationSec: minutes ? Number(minutes) * 60 : undefined,
          note: note.trim(),
        })
      }
      renderFields={submitForm => (
        <>
          {isBreak && (
            <FormTextField
              name="label"
              label={t('setlists.name')}
              placeholder={t('setlists.break')}
            />
          )}
          {isBreak && (
            <FormTextField name="minutes" label={t('setlists.breakMinutes')} inputMode="numeric" />
          )}
          <FormTextField
            name="note"
            label={t('setlists.note')}
            placeholder={isBreak ? undefined : t('setlists.notePlaceholder')}
            autoFocus={!isBreak}
            returnKeyType="done"
            onSubmitEditing={submitForm}
          />
        </>
      )}
    />
  );
}
