import {useMemo} from 'react';
import {selectCurrency} from '../core/kitty/kittySelectors';
import {formatAmount, formatSignedAmount} from '../domain/money';
import {useDevice} from './useDevice';
import {useAppSelector} from './useStore';

export interface MoneyFormats {
  currency: string;
  locale: string;
  formatMoney(amountMinor: number): string;
  formatSignedMoney(amountMinor: number): string;
}

/** Formats amounts in the active band's currency and the device's locale. */
export function useMoneyFormats(): MoneyFormats {
  const currency = useAppSelector(selectCurrency);
  const locale = useDevice().locale.getLanguageTag();
  return useMemo(
    () => ({
      currency,
      locale,
      formatMoney: amountMinor => formatAmount(amountMinor, currency, locale),
      formatSignedMoney: amountMinor => formatSignedAmount(amountMinor, currency, locale),
    }),
    [currency, locale],
  );
}
