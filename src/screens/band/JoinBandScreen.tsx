import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import * as yup from 'yup';
import {EditorScreen, FormTextField, useForm} from '../../components';
import {joinBand} from '../../core/bands/bandThunks';
import {useAppDispatch, useUnsavedChangesGuard} from '../../hooks';
import {i18n} from '../../locales/i18n';
import {fonts} from '../../theme';

const INVITE_CODE_LENGTH = 8;

const removeSeparators = (text = '') => text.replace(/[^a-z0-9]/gi, '');

const schema = yup.object({
  inviteCode: yup
    .string()
    .test(
      'length',
      i18n.t('band.inviteCodeLength'),
      text => removeSeparators(text).length === INVITE_CODE_LENGTH,
    ),
});

export function JoinBandScreen() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const form = useForm({
    initialValues: {inviteCode: ''},
    schema,
    async onSubmit({inviteCode}) {
      const isAnotherBand = await dispatch(joinBand(removeSeparators(inviteCode)));
      // Opening another band closes this screen by itself.
      if (!isAnotherBand) {
        closeEditor();
      }
    },
  });
  const {closeEditor} = useUnsavedChangesGuard(form.dirty);
  return (
    <EditorScreen
      title={t('band.joinTitle')}
      submitLabel={t('band.joinAction')}
      form={form}
      needsBandData={false}>
      <FormTextField
        name="inviteCode"
        label={t('band.inviteCode')}
        hint={t('band.inviteCodeHint')}
        icon="ticket-confirmation-outline"
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="join"
        onSubmitEditing={form.submitForm}
        style={styles.code}
      />
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  code: {fontFamily: fonts.semiBold, fontSize: 18, letterSpacing: 2},
});
