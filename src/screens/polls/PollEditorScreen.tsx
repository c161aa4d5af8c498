import moment from 'moment';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {v4 as createUuid} from 'uuid';
import * as yup from 'yup';
import {
  createTextSchema,
  EditorScreen,
  FormTextField,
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
import {createOption, OptionFields} from './OptionFields';

const DEFAULT_OPEN_DAYS = 3;
const DEFAULT_CLOSE_HOUR = 18;

const pollSchema = closeTimeSchema.shape({
  question: createTextSchema(fieldLimits.CreatePollRequest.question),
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
  const optionInputs = useRef<(TextInput | null)[]>([]);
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
        autoFocus
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => optionInputs.current[0]?.focus()}
      />
      <OptionFields inputsRef={optionInputs} />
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
