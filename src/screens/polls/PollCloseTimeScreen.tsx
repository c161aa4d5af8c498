import {useTranslation} from 'react-i18next';
import {Card, EditorScreen, Text, useForm} from '../../components';
import {setPollCloseTime} from '../../core/polls/pollThunks';
import {useAppDispatch, useRecord, useUnsavedChangesGuard} from '../../hooks';
import type {ScreenProps} from '../../navigation/routes';
import {CloseTimeFields, closeTimeSchema, toClosesAt, toCloseTimeValues} from './CloseTimeFields';

export function PollCloseTimeScreen({route}: ScreenProps<'PollCloseTime'>) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const poll = useRecord('polls', route.params.pollId);
  const form = useForm({
    initialValues: toCloseTimeValues(poll?.closesAt),
    schema: closeTimeSchema,
    async onSubmit(values) {
      // The screen below explains a poll that was deleted meanwhile.
      if (poll) {
        await dispatch(setPollCloseTime(poll, toClosesAt(values)));
      }
      closeEditor();
    },
  });
  const {closeEditor} = useUnsavedChangesGuard(form.dirty);
  return (
    <EditorScreen title={t('polls.changeCloseTime')} form={form}>
      <Card>
        <Text variant="item">{poll?.question}</Text>
      </Card>
      <CloseTimeFields />
    </EditorScreen>
  );
}
