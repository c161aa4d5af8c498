import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import * as yup from 'yup';
import {
  Avatar,
  createTextSchema,
  EditorScreen,
  FormDateField,
  FormTextField,
  SegmentedControl,
  Text,
  useForm,
} from '../../components';
import {selectActiveMembers, selectIsAdmin} from '../../core/bands/bandSelectors';
import {addKittyEntry} from '../../core/kitty/kittyThunks';
import {selectUserId} from '../../core/session/sessionSlice';
import {
  useAppDispatch,
  useAppSelector,
  useMemberNames,
  useMoneyFormats,
  useToday,
  useUnsavedChangesGuard,
} from '../../hooks';
import type {ScreenProps} from '../../navigation/routes';
import {fieldLimits} from '../../services/api';
import type {KittyEntryType} from '../../services/api';
import {AmountField, createAmountSchema, readAmount} from './AmountField';
import {ChoiceField} from './ChoiceField';
import {GigField} from './GigField';

const limits = fieldLimits.CreateKittyEntryRequest;

export function KittyEntryEditorScreen({route}: ScreenProps<'KittyEntryEditor'>) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const formats = useMoneyFormats();
  const {getFullName} = useMemberNames();
  const members = useAppSelector(selectActiveMembers);
  const isAdmin = useAppSelector(selectIsAdmin);
  const [id] = useState(() => createUuid());
  const form = useForm({
    initialValues: {
      type: 'income' as KittyEntryType,
      amountText: '',
      description: '',
      date: useToday(),
      payerId: useAppSelector(selectUserId),
      eventId: route.params?.eventId ?? '',
    },
    schema: yup.object({
      amountText: createAmountSchema(formats, limits.amountMinor),
      description: createTextSchema(limits.description),
    }),
    async onSubmit({amountText, eventId, ...fields}) {
      const amountMinor = readAmount(amountText, formats);
      await dispatch(
        addKittyEntry({
          ...fields,
          id,
          amountMinor,
          currency: formats.currency,
          eventId: eventId || undefined,
        }),
      );
      closeEditor();
    },
  });
  const {closeEditor} = useUnsavedChangesGuard(form.dirty);
  const {type, payerId} = form.values;

  return (
    <EditorScreen title={t('kitty.newEntry')} form={form} offlineText={t('kitty.offlineText')}>
      <SegmentedControl
        label={t('kitty.type')}
        value={type}
        onChange={value => form.setFieldValue('type', value)}
        options={[
          {value: 'income', label: t('kitty.income'), icon: 'arrow-bottom-left'},
          {value: 'expense', label: t('kitty.expense'), icon: 'arrow-top-right'},
        ]}
      />
      <AmountField label={t('kitty.amount')} />
      <FormTextField
        name="description"
        label={t('kitty.description')}
        placeholder={t(`kitty.${type}Placeholder`)}
      />
      <FormDateField name="date" mode="date" label={t('kitty.date')} />
      <ChoiceField
        name="payerId"
        label={t(type === 'income' ? 'kitty.handedInBy' : 'kitty.paidBy')}
        valueText={getFullName(payerId)}
        choices={members.map(({userId}) => ({
          value: userId,
          title: getFullName(userId),
          leading: <Avatar userId={userId} />,
        }))}
      />
      <GigField />
      <Text variant="caption" color="textMuted" align="center">
        {t(isAdmin ? 'kitty.confirmedNotice' : 'kitty.pendingNotice')}
      </Text>
    </EditorScreen>
  );
}
