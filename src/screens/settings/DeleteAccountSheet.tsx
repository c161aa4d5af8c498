import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Banner, BottomSheet, Button, Row, Text, TextField} from '../../components';
import {selectBandsWithoutOtherAdmin} from '../../core/account/accountSelectors';
import {deleteAccount} from '../../core/account/accountThunks';
import {showToast, useAppDispatch, useAppSelector} from '../../hooks';
import {getErrorText} from '../../locales/i18n';
import {SuccessorField} from './SuccessorField';

const CONFIRMATION_WORD = 'DELETE';

/** Mounts with the sheet, so that each opening starts unconfirmed. */
function DeleteAccountForm({onCancel}: {onCancel(): void}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const bands = useAppSelector(selectBandsWithoutOtherAdmin);
  const [confirmation, setConfirmation] = useState('');
  const [successorIds, setSuccessorIds] = useState<Record<string, string>>({});
  const [isDeleting, setIsDeleting] = useState(false);
  const [errorText, setErrorText] = useState('');
  const hasAllSuccessors = bands.every(
    ({band, candidates}) =>
      candidates.length === 0 || candidates.some(({userId}) => userId === successorIds[band.id]),
  );

  async function submitDeletion() {
    setIsDeleting(true);
    setErrorText('');
    try {
      await dispatch(
        deleteAccount(Object.entries(successorIds).map(([bandId, userId]) => ({bandId, userId}))),
      );
      showToast(t('settings.deleted'));
    } catch (error) {
      setErrorText(getErrorText(error));
      setIsDeleting(false);
    }
  }

  return (
    <>
      <Text color="textMuted" style={styles.inset}>
        {t('settings.deleteText')}
      </Text>
      {bands.map(({band, candidates}) =>
        candidates.length > 0 ? (
          <SuccessorField
            key={band.id}
            band={band}
            candidates={candidates}
            successorId={successorIds[band.id]}
            onChange={userId => setSuccessorIds({...successorIds, [band.id]: userId})}
          />
        ) : (
          <Banner
            key={band.id}
            tone="warning"
            icon="alert-outline"
            text={t('settings.deleteBandWarning', {name: band.name})}
          />
        ),
      )}
      <TextField
        label={t('settings.deleteConfirmLabel')}
        value={confirmation}
        onChangeText={setConfirmation}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {!!errorText && <Banner tone="danger" icon="alert-circle-outline" text={errorText} />}
      <Row isWrapping>
        <Button
          variant="neutral"
          label={t('common.cancel')}
          onPress={onCancel}
          style={styles.cancel}
        />
        <Button
          variant="danger"
          label={t('settings.deleteAccount')}
          isDisabled={confirmation.trim() !== CONFIRMATION_WORD || !hasAllSuccessors}
          isLoading={isDeleting}
          onPress={submitDeletion}
          style={styles.confirm}
        />
      </Row>
    </>
  );
}

export function DeleteAccountSheet({isOpen, onClose}: {isOpen: boolean; onClose(): void}) {
  const {t} = useTranslation();
  return (
    <BottomSheet title={t('settings.deleteTitle')} isOpen={isOpen} onClose={onClose}>
      <DeleteAccountForm onCancel={onClose} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  inset: {marginHorizontal: 8},
  cancel: {flexGrow: 1},
  confirm: {flexGrow: 3, flexShrink: 1},
});
