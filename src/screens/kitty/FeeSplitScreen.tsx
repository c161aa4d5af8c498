import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import * as yup from 'yup';
import {
  Banner,
  createTextSchema,
  EditorScreen,
  FormDateField,
  FormTextField,
  ListRow,
  RowCard,
  Switch,
  useForm,
} from '../../components';
import {selectActiveMembers} from '../../core/bands/bandSelectors';
import {selectAttendeeIds} from '../../core/calendar/calendarSelectors';
import {selectEventLedgerRows} from '../../core/kitty/kittySelectors';
import {splitKittyFee} from '../../core/kitty/kittyThunks';
import {calculateTotals, splitFee} from '../../domain/kitty';
import {formatAmountInput} from '../../domain/money';
import {
  showToast,
  useAppDispatch,
  useAppSelector,
  useMoneyFormats,
  useRecord,
  useToday,
  useUnsavedChangesGuard,
} from '../../hooks';
import type {MoneyFormats} from '../../hooks';
import {i18n} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/routes';
import {fieldLimits} from '../../services/api';
import {AmountField, createAmountSchema, readAmount} from './AmountField';
import {GigField} from './GigField';
import {PayeesField} from './PayeesField';
import {SplitSummary} from './SplitSummary';

const limits = fieldLimits.SplitKittyFeeRequest;

function createSplitSchema(formats: MoneyFormats) {
  return yup.object({
    amountText: createAmountSchema(formats, limits.feeMinor).test(
      'shares',
      i18n.t('kitty.split.tooSmall'),
      (amountText = '', {parent}) => {
        const feeMinor = readAmount(amountText, formats);
        return feeMinor === 0 || feeMinor >= parent.payeeIds.length;
      },
    ),
    description: createTextSchema(limits.description),
    payeeIds: yup.array().min(limits.payeeIds.minItems, i18n.t('kitty.split.noPayees')),
  });
}

/** For a gig, starts from what is left of its income in the kitty, or else from its agreed fee. */
function useInitialValues(eventId: string | undefined, attendeeIds: string[]) {
  const members = useAppSelector(selectActiveMembers);
  const {currency, locale} = useMoneyFormats();
  const gig = useRecord('events', eventId);
  const gigRows = useAppSelector(state => selectEventLedgerRows(state, eventId));
  const {incomeMinor, balanceMinor} = calculateTotals(gigRows);
  const agreedMinor = gig?.fee?.currency === currency ? gig.fee.amountMinor : 0;
  const feeMinor = incomeMinor > 0 ? balanceMinor : agreedMinor;
  return {
    amountText: feeMinor > 0 ? formatAmountInput(feeMinor, currency, locale) : '',
    description: gig?.title ?? '',
    date: useToday(),
    eventId: eventId ?? '',
    payeeIds: attendeeIds.length > 0 ? attendeeIds : members.map(member => member.userId),
    addsIncome: !gigRows.some(row => row.type === 'income'),
  };
}

export function FeeSplitScreen({route}: ScreenProps<'FeeSplit'>) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const formats = useMoneyFormats();
  const [id] = useState(() => createUuid());
  const attendeeIds = useAppSelector(state => selectAttendeeIds(state, route.params?.eventId));
  const gigRows = useAppSelector(state => selectEventLedgerRows(state, route.params?.eventId));
  const {expenseMinor, balanceMinor} = calculateTotals(gigRows);
  const startsFromNet = expenseMinor > 0 && balanceMinor > 0;
  const form = useForm({
    initialValues: useInitialValues(route.params?.eventId, attendeeIds),
    schema: createSplitSchema(formats),
    async onSubmit({amountText, eventId, ...fields}) {
      const feeMinor = readAmount(amountText, formats);
      await dispatch(
        splitKittyFee({
          ...fields,
          id,
          feeMinor,
          currency: formats.currency,
          eventId: eventId || undefined,
        }),
      );
      const {shareMinor} = splitFee(feeMinor, fields.payeeIds.length);
      showToast(
        t('kitty.split.paid', {
          count: fields.payeeIds.length,
          amount: formats.formatMoney(shareMinor),
        }),
      );
      closeEditor();
    },
  });
  const {closeEditor} = useUnsavedChangesGuard(form.dirty);
  const {amountText, payeeIds, addsIncome} = form.values;

  return (
    <EditorScreen title={t('kitty.split.title')} submitLabel={t('kitty.split.submit')} form={form}>
      {startsFromNet && (
        <Banner tone="primary" icon="information-outline" text={t('kitty.split.netHint')} />
      )}
      <AmountField label={t('kitty.split.fee')} />
      <FormTextField
        name="description"
        label={t('kitty.description')}
        placeholder={t('kitty.split.placeholder')}
      />
      <RowCard>
        <ListRow
          title={t('kitty.split.addsIncome')}
          subtitle={t('kitty.split.addsIncomeHint')}
          accessory={
            <Switch
              label={t('kitty.split.addsIncome')}
              value={addsIncome}
              onChange={value => form.setFieldValue('addsIncome', value)}
            />
          }
        />
      </RowCard>
      <SplitSummary
        feeMinor={readAmount(amountText, formats)}
        payeeCount={payeeIds.length}
        addsIncome={addsIncome}
      />
      <PayeesField hint={attendeeIds.length > 0 ? t('kitty.split.attendeesHint') : undefined} />
      <FormDateField name="date" mode="date" label={t('kitty.date')} />
      <GigField />
    </EditorScreen>
  );
}
