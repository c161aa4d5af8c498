import i18next from 'i18next';
import {merge} from 'lodash';
import {initReactI18next} from 'react-i18next';
import {ApiError} from '../services/api/ApiError';
import {englishFiles} from './en';

type Intersection<Union> = (Union extends unknown ? (value: Union) => void : never) extends (
  value: infer Result,
) => void
  ? Result
  : never;

type Translation = Intersection<(typeof englishFiles)[number]>;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: Translation};
  }
}

const translation: Translation = merge({}, ...englishFiles);

i18next.use(initReactI18next).init({
  lng: 'en',
  resources: {en: {translation}},
  initAsync: false,
  // React renders values as text. skipOnVariables, on by default, keeps "{{" and "$t(" in them literal.
  interpolation: {escapeValue: false},
});

export const i18n = i18next;

export function getErrorCodeText(errorCode: string | undefined): string {
  const messages: Record<string, string | undefined> = translation.errors;
  return messages[errorCode ?? ''] ?? translation.errors.unknown;
}

/** Returns what to tell the user about error. */
export function getErrorText(error: unknown): string {
  return getErrorCodeText(error instanceof ApiError ? error.code : undefined);
}
