import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import * as yup from 'yup';
import {Button, FormTextField} from '../../components';
import {parseTypedServer} from '../../core/session/authThunks';
import {serverUrlChanged} from '../../core/session/sessionSlice';
import {formatServerUrl} from '../../domain/account/serverUrl';
import {useAppDispatch, useAppSelector} from '../../hooks';

/**
 * The optional server address of a form, as its value "server". It stays behind a button until
 * the user opens it, unless there is no server yet. typedServer is text from the previous screen.
 */
export function useServerField(typedServer?: string) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const serverUrl = useAppSelector(state => state.session.serverUrl);
  const currentServer = formatServerUrl(serverUrl);
  const initialValue = typedServer ?? currentServer;
  const [isOpen, setIsOpen] = useState(serverUrl === '' || initialValue !== currentServer);

  return {
    initialValue,
    schema: yup.string().test((text = '', {createError}) => {
      const result = dispatch(parseTypedServer(text));
      return (
        !isOpen ||
        'serverUrl' in result ||
        createError({message: t(`auth.serverErrors.${result.errorCode}`)})
      );
    }),
    /** Makes the following requests go to the validated address text. */
    applyValue(text: string) {
      const result = dispatch(parseTypedServer(text));
      if (isOpen && 'serverUrl' in result) {
        dispatch(serverUrlChanged(result.serverUrl));
      }
    },
    field: isOpen && (
      <FormTextField
        name="server"
        label={t('auth.server')}
        hint={t('auth.serverHint')}
        icon="server-outline"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    ),
    openButton: !isOpen && (
      <Button
        variant="text"
        size="small"
        color="textMuted"
        icon="server-outline"
        label={t('auth.changeServer', {server: currentServer})}
        onPress={() => setIsOpen(true)}
      />
    ),
  };
}
