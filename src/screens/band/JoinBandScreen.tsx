import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import * as yup from 'yup';
import {EditorScreen, FormTextField, useForm} from '../../components';
import {joinBand} from '../../core/bands/bandThunks';
import {findInviteCode, isInviteCode, removeSeparators} from '../../domain/account/inviteCode';
import {useAppDispatch, useUnsavedChangesGuard} from '../../hooks';
import {i18n} from '../../locales/i18n';
import {fonts} from '../../theme';
import {FormIntro} from './FormIntro';

/** Longer text is a pasted invitation. */
const MAX_TYPED_LENGTH = 20;

const schema = yup.object({
  inviteCode: yup
    .string()
    .test('length', i18n.t('band.inviteCodeLength'), (text = '') => isInviteCode(text)),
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

  function changeText(text: string) {
    const pastedCode = text.length > MAX_TYPED_LENGTH ? findInviteCode(text) : undefined;
    form.setFieldValue('inviteCode', pastedCode ?? text);
  }

  return (
    <EditorScreen
      title={t('band.joinTitle')}
      submitLabel={t('band.joinAction')}
      form={form}
      needsBandData={false}>
      <FormIntro icon="account-group-outline" text={t('band.joinText')} />
      <FormTextField
        name="inviteCode"
        label={t('band.inviteCode')}
        hint={t('band.inviteCodeHint')}
        icon="ticket-confirmation-outline"
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="join"
        onChangeText={changeText}
        onSubmitEditing={form.submitForm}
        style={styles.code}
      />
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  code: {fontFamily: fonts.semiBold, fontSize: 18, letterSpacing: 2},
});
