import {isEmpty} from 'lodash';
import {useTranslation} from 'react-i18next';
import {EditorScreen, useForm} from '../../components';
import {selectActiveBand} from '../../core/bands/bandSelectors';
import {updateBand} from '../../core/bands/bandThunks';
import {selectTable} from '../../core/resources/resourceSelectors';
import {useAppDispatch, useAppSelector, useUnsavedChangesGuard} from '../../hooks';
import {BandFields, bandSchema} from './BandFields';

export function EditBandScreen() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const band = useAppSelector(selectActiveBand);
  const hasKittyEntries = useAppSelector(state => !isEmpty(selectTable(state, 'kittyEntries')));
  const form = useForm({
    initialValues: {
      name: band?.name ?? '',
      genre: band?.genre ?? '',
      currency: band?.currency ?? '',
    },
    schema: bandSchema,
    async onSubmit(values) {
      await dispatch(updateBand(values));
      closeEditor();
    },
  });
  const {closeEditor} = useUnsavedChangesGuard(form.dirty);
  return (
    <EditorScreen title={t('band.edit')} form={form}>
      <BandFields isCurrencyLocked={hasKittyEntries} />
    </EditorScreen>
  );
}
