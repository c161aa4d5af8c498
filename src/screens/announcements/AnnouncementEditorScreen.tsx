import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {v4 as createUuid} from 'uuid';
import * as yup from 'yup';
import {
  createTextSchema,
  EditorScreen,
  FormTextField,
  IconTile,
  ListRow,
  RowCard,
  Switch,
  useForm,
} from '../../components';
import {postAnnouncement} from '../../core/announcements/announcementThunks';
import {useAppDispatch, useUnsavedChangesGuard} from '../../hooks';
import {fieldLimits} from '../../services/api';

const schema = yup.object({text: createTextSchema(fieldLimits.CreateAnnouncementRequest.text)});

export function AnnouncementEditorScreen() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [id] = useState(() => createUuid());
  const form = useForm({
    initialValues: {text: '', pinned: true},
    schema,
    async onSubmit(values) {
      await dispatch(postAnnouncement({...values, id}));
      closeEditor();
    },
  });
  const {closeEditor} = useUnsavedChangesGuard(form.dirty);

  return (
    <EditorScreen title={t('announcements.new')} submitLabel={t('announcements.post')} form={form}>
      <FormTextField
        name="text"
        multiline
        autoFocus
        label={t('announcements.text')}
        placeholder={t('announcements.placeholder')}
        hint={t('announcements.hint')}
        style={styles.input}
      />
      <RowCard>
        <ListRow
          title={t('announcements.pinToHome')}
          subtitle={t('announcements.pinHint')}
          leading={<IconTile icon="pin-outline" />}
          accessory={
            <Switch
              label={t('announcements.pinToHome')}
              value={form.values.pinned}
              onChange={value => form.setFieldValue('pinned', value)}
            />
          }
        />
      </RowCard>
    </EditorScreen>
  );
}

const styles = StyleSheet.create({input: {minHeight: 168}});
