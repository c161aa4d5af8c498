import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import * as yup from 'yup';
import {createTextSchema, EditorScreen, FormTextField, useForm} from '../../components';
import {createChannel, renameChannel} from '../../core/chat/channelThunks';
import {selectChannel} from '../../core/chat/chatSelectors';
import {useAppDispatch, useAppSelector, useUnsavedChangesGuard} from '../../hooks';
import {getErrorText} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/routes';
import {fieldLimits, hasErrorCode} from '../../services/api';
import {MissingChannelScreen} from './channels/MissingChannelScreen';

const schema = yup.object({name: createTextSchema(fieldLimits.RenameChannelRequest.name)});

export function ChannelEditorScreen({navigation, route}: ScreenProps<'ChannelEditor'>) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const channel = useAppSelector(state => selectChannel(state, route.params.channelId ?? ''));
  const [newChannelId] = useState(() => createUuid());
  const form = useForm({
    initialValues: {name: channel?.name ?? ''},
    schema,
    async onSubmit({name}) {
      try {
        await saveChannel(name);
      } catch (error) {
        if (!hasErrorCode(error, 'channel_name_taken')) {
          throw error;
        }
        form.setFieldError('name', getErrorText(error));
      }
    },
  });
  const {markSaved, closeEditor} = useUnsavedChangesGuard(form.dirty);

  async function saveChannel(name: string) {
    if (channel) {
      await dispatch(renameChannel(channel, name));
      closeEditor();
    } else {
      await dispatch(createChannel({id: newChannelId, kind: 'channel', name}));
      markSaved();
      navigation.replace('Conversation', {channelId: newChannelId});
    }
  }

  if (route.params.channelId && !channel) {
    return <MissingChannelScreen channelId={route.params.channelId} />;
  }

  return (
    <EditorScreen
      title={t(channel ? 'chat.renameChannel' : 'chat.newChannel')}
      submitLabel={t(channel ? 'common.save' : 'chat.create')}
      form={form}>
      <FormTextField
        name="name"
        label={t('chat.channelName')}
        hint={t('chat.newChannelHint')}
        placeholder={t('chat.channelNamePlaceholder')}
        icon="pound"
        autoFocus
        autoCapitalize="none"
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
    </EditorScreen>
  );
}
