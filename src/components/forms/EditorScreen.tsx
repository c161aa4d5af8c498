import {FormikProvider} from 'formik';
import type {FormikProps} from 'formik';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../layout/Screen';
import {ScreenHeader} from '../layout/ScreenHeader';
import {Button} from '../controls/Button';
import {FormError} from './FormFields';

interface EditorScreenProps<Values> {
  title: string;
  form: FormikProps<Values>;
  submitLabel?: string;
  /** Set it for a write that the outbox queues. Other writes need a connection. */
  offlineText?: string;
  needsBandData?: boolean;
  children: ReactNode;
}

/** A form with Close and Save in its header. The submit error stays in view below the header. */
export function EditorScreen<Values>({
  title,
  form,
  submitLabel,
  offlineText,
  needsBandData,
  children,
}: EditorScreenProps<Values>) {
  const {t} = useTranslation();
  const submitButton = (
    <Button
      variant="header"
      size="small"
      label={submitLabel ?? t('common.save')}
      isLoading={form.isSubmitting}
      onPress={form.submitForm}
    />
  );
  return (
    <FormikProvider value={form}>
      <Screen
        header={<ScreenHeader title={title} isEditor trailing={submitButton} />}
        notice={
          form.status || (form.submitCount > 0 && !form.isValid) ? (
            <FormError fallbackText={t('validation.summary')} />
          ) : undefined
        }
        offlineText={offlineText ?? t('common.offlineEditorText')}
        needsBandData={needsBandData}>
        {children}
      </Screen>
    </FormikProvider>
  );
}
