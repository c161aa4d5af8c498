import {getCurrencies, getLocales, getTimeZone, uses24HourClock} from 'react-native-localize';
import type {Locale} from './types';

export const locale: Locale = {
  getLanguageTag: () => getLocales()[0].languageTag,
  getCurrency: () => getCurrencies()[0],
  getTimeZone,
  uses24HourClock,
};
