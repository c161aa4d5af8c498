import {useField} from 'formik';
import moment from 'moment';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import * as yup from 'yup';
import {
  Button,
  createTextSchema,
  EditorScreen,
  FormTextField,
  IconButton,
  ListRow,
  RowCard,
  Switch,
  useForm,
} from '../../components';
import {createPoll} from '../../core/polls/pollThunks';
import {useAppDispatch, useUnsavedChangesGuard} from '../../hooks';
import {i18n} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/routes';
import {fieldLimits} from '../../services/api';
import {CloseTimeFields, closeTimeSchema, toClosesAt, toCloseTimeValues} from './CloseTimeFields';

interface OptionValues {
  id: string;
  text: string;
}

const limits = fieldLimits.CreatePollRequest;
const DEFAULT_OPEN_DAYS = 3;
const DEFAULT_CLOSE_HOUR = 18;

const createOption = (): OptionValues => ({id: createUuid(), text: ''});

const pollSchema = closeTimeSchema.shape({
  question: createTextSchema(limits.question),
  options: yup
    .array(yup.object({text: createTextSchema(fieldLimits.NewPollOption.text)}))
    .test((options = [], {createError}) => {
      const texts = options.map(({text = ''}) => text.trim().toLowerCase());
      const repeatIndex = texts.findIndex(
        (text, index) => text !== '' && texts.indexOf(text) < index,
      );
      return (
        repeatIndex === -1 ||
        createError({path: `options[${repeatIndex}].text`, message: i18n.t('polls.repeatedOption')})
      );
    }),
});

function createInitialValues() {
  return {
    id: createUuid(),
    question: '',
    options: [createOption(), createOption()],
    multi: false,
    ...toCloseTimeValues(
      moment().add(DEFAULT_OPEN_DAYS, 'days').hour(DEFAULT_CLOSE_HOUR).minute(0),
    ),
  };
}

export function PollEditorScreen({navigation}: ScreenProps<'PollEditor'>) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [initialValues] = useState(createInitialValues);
  const form = useForm({
    initialValues,
    schema: pollSchema,
    async onSubmit({closeDate, closeTime, ...fields}) {
      await dispatch(createPoll({...fields, closesAt: toClosesAt({closeDate, closeTime})}));
      markSaved();
      navigation.replace('Poll', {pollId: fields.id});
    },
  });
  const {markSaved} = useUnsavedChangesGuard(form.dirty);

  return (
    <EditorScreen title={t('polls.new')} submitLabel={t('polls.post')} form={form}>
      <FormTextField
        name="question"
        label={t('polls.question')}
        placeholder={t('polls.questionPlaceholder')}
      />
      <OptionFields />
      <RowCard>
        <ListRow
          title={t('polls.multi')}
          subtitle={t('polls.multiHint')}
          accessory={
            <Switch
              label={t('polls.multi')}
              value={form.values.multi}
              onChange={value => form.setFieldValue('multi', value)}
            />
          }
        />
      </RowCard>
      <CloseTimeFields />
    </EditorScreen>
  );
}

function OptionFields() {
  const {t} = useTranslation();
  const [{value: options}, , {setValue}] = useField<OptionValues[]>('options');
  const {minItems, maxItems} = limits.options;
  return (
    <>
      {options.map(({id}, index) => (
        <FormTextField
          key={id}
          name={`options[${index}].text`}
          label={t('polls.option', {number: index + 1})}
          autoFocus={index >= minItems}
          trailing={
            options.length > minItems && (
              <IconButton
                icon="close"
                color="textMuted"
                label={t('polls.removeOption', {number: index + 1})}
                onPress={() => setValue(options.filter(option => option.id !== id))}
              />
            )
          }
        />
      ))}
      {options.length < maxItems && (
        <Button
          variant="tonal"
          size="small"
          icon="plus"
          label={t('polls.addOption')}
          onPress={() => setValue([...options, createOption()])}
        />
      )}
    </>
  );
}
