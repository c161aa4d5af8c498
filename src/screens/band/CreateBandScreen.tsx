import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {EditorScreen, useForm} from '../../components';
import {createBand} from '../../core/bands/bandThunks';
import {useAppDispatch, useDevice, useUnsavedChangesGuard} from '../../hooks';
import {BandFields, bandSchema} from './BandFields';
import {FormIntro} from './FormIntro';

export function CreateBandScreen() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {locale} = useDevice();
  // One ID for all attempts, so that a retry after a lost response creates no second band.
  const [id] = useState(() => createUuid());
  const form = useForm({
    initialValues: {name: '', genre: '', currency: locale.getCurrency()},
    schema: bandSchema,
    onSubmit: values => dispatch(createBand({id, ...values})),
  });
  useUnsavedChangesGuard(form.dirty);
  return (
    <EditorScreen
      title={t('band.newTitle')}
      submitLabel={t('band.createAction')}
      form={form}
      needsBandData={false}>
      <FormIntro icon="microphone-variant" text={t('band.newText')} />
      <BandFields isNew />
    </EditorScreen>
  );
}
