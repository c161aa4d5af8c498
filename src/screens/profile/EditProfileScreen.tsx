import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import * as yup from 'yup';
import {
  Avatar,
  Button,
  createTextSchema,
  EditorScreen,
  FilterChip,
  FormTextField,
  Row,
  useForm,
} from '../../components';
import {usePhotoPicker} from '../../components/files';
import {saveProfile} from '../../core/files/profileThunks';
import {selectUser} from '../../core/session/sessionSlice';
import {hasInstrument, parseInstruments, toggleInstrument} from '../../domain/instruments';
import {countCodePoints} from '../../domain/text';
import {useAppDispatch, useAppSelector, useUnsavedChangesGuard} from '../../hooks';
import {i18n} from '../../locales/i18n';
import {fieldLimits} from '../../services/api';
import type {PickedFile} from '../../services/device/types';

const PHOTO_SIZE_PX = 512;
const MAX_INSTRUMENT_LENGTH = 40;
const limits = fieldLimits.UpdateMeRequest;

const schema = yup.object({
  displayName: createTextSchema(limits.displayName),
  instruments: yup
    .string()
    .test(
      'count',
      i18n.t('profile.tooManyInstruments', {count: limits.instruments.maxItems}),
      (text = '') => parseInstruments(text).length <= limits.instruments.maxItems,
    )
    .test(
      'length',
      i18n.t('profile.instrumentTooLong', {max: MAX_INSTRUMENT_LENGTH}),
      (text = '') =>
        parseInstruments(text).every(
          instrument => countCodePoints(instrument) <= MAX_INSTRUMENT_LENGTH,
        ),
    ),
  bio: createTextSchema(limits.bio),
});

interface ProfileValues {
  displayName: string;
  instruments: string;
  bio: string;
  /** A new photo, null to remove the stored one, or undefined to keep it. */
  photo?: PickedFile | null;
}

export function EditProfileScreen() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const pickPhoto = usePhotoPicker();
  const user = useAppSelector(selectUser);
  const form = useForm<ProfileValues>({
    initialValues: {
      displayName: user?.displayName ?? '',
      instruments: user?.instruments.join(', ') ?? '',
      bio: user?.bio ?? '',
    },
    schema,
    async onSubmit({displayName, instruments, bio, photo}) {
      await dispatch(
        saveProfile({displayName, instruments: parseInstruments(instruments), bio}, photo),
      );
      closeEditor();
    },
  });
  const {closeEditor} = useUnsavedChangesGuard(form.dirty);
  const {values} = form;
  const hasPhoto = values.photo === undefined ? !!user?.photoUrl : values.photo !== null;

  async function choosePhoto() {
    const pickedPhoto = await pickPhoto({squareSizePx: PHOTO_SIZE_PX});
    if (pickedPhoto) {
      await form.setFieldValue('photo', pickedPhoto);
    }
  }

  return (
    <EditorScreen title={t('profile.edit')} form={form} needsBandData={false}>
      <View style={styles.photo}>
        <Avatar userId={user?.id ?? ''} size={104} photoUri={values.photo && values.photo.uri} />
        <Row isWrapping style={styles.photoButtons}>
          <Button
            variant="tonal"
            size="small"
            icon="camera-outline"
            label={t(hasPhoto ? 'profile.changePhoto' : 'profile.addPhoto')}
            onPress={choosePhoto}
          />
          {hasPhoto && (
            <Button
              variant="text"
              size="small"
              color="danger"
              label={t('profile.removePhoto')}
              onPress={() => form.setFieldValue('photo', null)}
            />
          )}
        </Row>
      </View>
      <FormTextField
        name="displayName"
        label={t('profile.name')}
        autoCapitalize="words"
        autoComplete="name"
      />
      <FormTextField
        name="instruments"
        label={t('profile.instruments')}
        hint={t('profile.instrumentsHint')}
      />
      <View style={styles.suggestions}>
        {parseInstruments(t('profile.suggestedInstruments')).map(instrument => (
          <FilterChip
            key={instrument}
            label={instrument}
            isSelected={hasInstrument(values.instruments, instrument)}
            onPress={() =>
              form.setFieldValue('instruments', toggleInstrument(values.instruments, instrument))
            }
          />
        ))}
      </View>
      <FormTextField
        name="bio"
        multiline
        label={t('profile.bio')}
        placeholder={t('profile.bioPlaceholder')}
        hint={t('profile.bioCount', {
          length: countCodePoints(values.bio),
          max: limits.bio.maxLength,
        })}
      />
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  photo: {alignItems: 'center', gap: 12, paddingTop: 8},
  photoButtons: {justifyContent: 'center'},
  suggestions: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginTop: -8},
});
