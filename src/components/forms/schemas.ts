import * as yup from 'yup';
import {countCodePoints} from '../../domain/text';
import {i18n} from '../../locales/i18n';

/** Validates text against an entry of fieldLimits. The text is required when minLength is set. */
export function createTextSchema({
  minLength = 0,
  maxLength,
}: {
  minLength?: number;
  maxLength: number;
}) {
  return yup.string().test((text = '', {createError}) => {
    const length = countCodePoints(text);
    if (minLength > 0 && text.trim() === '') {
      return createError({message: i18n.t('validation.required')});
    }
    if (length < minLength) {
      return createError({message: i18n.t('validation.tooShort', {min: minLength})});
    }
    return (
      length <= maxLength ||
      createError({message: i18n.t('validation.tooLong', {max: maxLength, length})})
    );
  });
}

/** Validates the text of a whole number against an entry of fieldLimits. Empty text passes unless required. */
export function createIntegerTextSchema({minimum, maximum}: {minimum: number; maximum: number}) {
  return yup
    .string()
    .test('range', i18n.t('validation.range', {min: minimum, max: maximum}), (text = '') => {
      const digits = text.trim();
      return (
        text === '' ||
        (/^\d+$/.test(digits) && Number(digits) >= minimum && Number(digits) <= maximum)
      );
    });
}
