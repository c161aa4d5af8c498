import {useField} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {v4 as createUuid} from 'uuid';
import * as yup from 'yup';
import {
  Button,
  ChipRow,
  createIntegerTextSchema,
  createTextSchema,
  EditorScreen,
  FilterChip,
  FormDateField,
  FormTextField,
  PickerField,
  useForm,
} from '../../components';
import {SongPickerSheet} from '../../components/music';
import {selectPracticeRows} from '../../core/practice/practiceSelectors';
import type {PracticeRow} from '../../core/practice/practiceSelectors';
import {
  addPracticeLog,
  deletePracticeLog,
  updatePracticeLog,
} from '../../core/practice/practiceThunks';
import {
  useAction,
  useAppDispatch,
  useAppSelector,
  useConfirm,
  useRecord,
  useToday,
  useUnsavedChangesGuard,
} from '../../hooks';
import {i18n} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/routes';
import {fieldLimits} from '../../services/api';

const limits = fieldLimits.PracticeLogFields;
const PRESET_MINUTES = [15, 30, 45, 60, 90];

function createLogSchema(today: string) {
  return yup.object({
    date: yup.string().test('past', i18n.t('practice.futureDate'), (date = '') => date <= today),
    minutesText: createIntegerTextSchema(limits.minutes).required(i18n.t('validation.required')),
    note: createTextSchema(limits.note),
  });
}

export function PracticeLogEditorScreen({route}: ScreenProps<'PracticeLogEditor'>) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const {runAction, isRunning} = useAction();
  const today = useToday();
  const log = useAppSelector(selectPracticeRows).find(row => row.id === route.params?.logId);
  const [newLogId] = useState(() => createUuid());
  const form = useForm({
    initialValues: {
      date: log?.date ?? today,
      minutesText: log ? String(log.minutes) : '',
      songId: log?.songId ?? route.params?.songId ?? '',
      note: log?.note ?? '',
    },
    schema: createLogSchema(today),
    async onSubmit({date, minutesText, songId, note}) {
      const fields = {date, note, minutes: Number(minutesText), songId: songId || undefined};
      await dispatch(
        log ? updatePracticeLog(log, fields) : addPracticeLog({...fields, id: newLogId}),
      );
      closeEditor();
    },
  });
  const {closeEditor} = useUnsavedChangesGuard(form.dirty);

  async function confirmAndDelete(row: PracticeRow) {
    const isConfirmed = await confirm({
      title: t('practice.deleteTitle'),
      text: t('practice.deleteText'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed && (await runAction(() => dispatch(deletePracticeLog(row))))) {
      closeEditor();
    }
  }

  return (
    <EditorScreen
      title={t(log ? 'practice.edit' : 'practice.log')}
      form={form}
      offlineText={log && !log.outboxItem ? undefined : t('practice.offlineText')}>
      <FormTextField
        name="minutesText"
        label={t('practice.minutes')}
        icon="timer-outline"
        inputMode="numeric"
      />
      <ChipRow>
        {PRESET_MINUTES.map(minutes => (
          <FilterChip
            key={minutes}
            label={t('practice.minutesValue', {minutes})}
            isSelected={form.values.minutesText === String(minutes)}
            onPress={() => form.setFieldValue('minutesText', String(minutes))}
          />
        ))}
      </ChipRow>
      <FormDateField name="date" mode="date" label={t('practice.date')} maximumDate={today} />
      <SongField />
      <FormTextField
        name="note"
        multiline
        label={t('practice.note')}
        placeholder={t('practice.notePlaceholder')}
      />
      {log && (
        <Button
          variant="outlined"
          color="danger"
          icon="trash-can-outline"
          label={t('practice.delete')}
          isLoading={isRunning}
          onPress={() => confirmAndDelete(log)}
        />
      )}
    </EditorScreen>
  );
}

function SongField() {
  const {t} = useTranslation();
  const [{value: songId}, , {setValue}] = useField<string>('songId');
  const song = useRecord('songs', songId);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={t('practice.song')}
        icon="music-note"
        valueText={songId && (song?.title ?? t('practice.removedSong'))}
        placeholder={t('practice.noSong')}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      <SongPickerSheet
        title={t('practice.song')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onSelect={([selectedSong]) => setValue(selectedSong.id)}
        clearAction={{label: t('practice.noSong'), onPress: () => setValue('')}}
      />
    </>
  );
}
