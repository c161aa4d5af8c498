import type {LedgerRow} from '../../core/kitty/kittySelectors';
import {getSignedAmount} from '../../domain/kitty';
import {formatSignedAmount} from '../../domain/money';
import {useMoneyFormats} from '../../hooks';

/** Returns a function that formats a row's signed amount. A queued row keeps the currency that it was entered in. */
export function useEntryAmountFormat(): (row: LedgerRow) => string {
  const {currency, locale} = useMoneyFormats();
  return row =>
    formatSignedAmount(getSignedAmount(row), row.outboxItem?.payload.currency ?? currency, locale);
}
