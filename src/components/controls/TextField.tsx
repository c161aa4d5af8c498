import {useState} from 'react';
import type {ReactNode, Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import type {TextInputProps} from 'react-native';
import {createStyles, radii, sizes, typography, useTheme} from '../../theme';
import {Icon} from '../display/Icon';
import type {IconName} from '../display/Icon';
import {MAX_FONT_SCALE, Text} from '../display/Text';
import {IconButton} from './Button';
import {Touchable} from './Touchable';

interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** Puts a label above a control, and its error or hint below. */
export function Field({label, hint, error, children}: FieldProps & {children: ReactNode}) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text variant="label" color="textMuted" style={styles.note}>
        {label}
      </Text>
      {children}
      {!!error && (
        <Text variant="caption" color="danger" role="alert" style={styles.note}>
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text variant="caption" color="textMuted" style={styles.note}>
          {hint}
        </Text>
      )}
    </View>
  );
}

/** A TextInput in the theme's font and colours, without a border. */
export function BareTextInput({style, ...props}: TextInputProps & {ref?: Ref<TextInput>}) {
  const styles = useStyles();
  const {colors, isDark} = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[styles.input, style]}
    />
  );
}

export interface TextFieldProps extends FieldProps, TextInputProps {
  icon?: IconName;
  /** Hides the text, and adds a button that shows it. */
  isPassword?: boolean;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  icon,
  isPassword = false,
  trailing,
  onFocus,
  onBlur,
  style,
  ...props
}: TextFieldProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          !!error && styles.invalid,
          (isPassword || !!trailing) && styles.withTrailing,
        ]}>
        {icon && <Icon name={icon} size={20} color={isFocused ? 'primary' : 'textMuted'} />}
        <BareTextInput
          aria-label={label}
          secureTextEntry={isPassword && !isRevealed}
          {...props}
          style={[props.multiline ? styles.multiline : styles.singleLine, style]}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            color="textMuted"
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
    </Field>
  );
}

export interface PickerFieldProps extends FieldProps {
  valueText: string | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress(): void;
}

/** Looks like a TextField, and opens a picker. */
export function PickerField({
  label,
  hint,
  error,
  valueText,
  placeholder,
  icon,
  onPress,
}: PickerFieldProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const shownText = valueText || (placeholder ?? t('common.choose'));
  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable
        aria-label={`${label}, ${shownText}`}
        onPress={onPress}
        style={[styles.box, !!error && styles.invalid]}>
        {icon && <Icon name={icon} size={20} color="textMuted" />}
        <Text variant="message" color={valueText ? 'text' : 'textMuted'} style={styles.pickerText}>
          {shownText}
        </Text>
        {!icon && <Icon name="chevron-down" size={20} color="textMuted" />}
      </Touchable>
    </Field>
  );
}

interface SearchFieldProps extends Omit<TextInputProps, 'onChangeText'> {
  /** Also the field's label. */
  placeholder: string;
  onChangeText(text: string): void;
}

export function SearchField(props: SearchFieldProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.box, styles.search, styles.withTrailing]}>
      <Icon name="magnify" color="textMuted" />
      <BareTextInput
        role="searchbox"
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        {...props}
        style={styles.searchInput}
      />
      {!!props.value && (
        <IconButton
          icon="close"
          color="textMuted"
          label={t('common.clear')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  field: {gap: 6},
  note: {marginHorizontal: 4},
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 18,
    borderRadius: sizes.control / 2,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.surface,
  },
  withTrailing: {paddingRight: 4},
  focused: {borderColor: colors.primary, boxShadow: `0 0 0 0.5px ${colors.primary}`},
  invalid: {borderColor: colors.danger},
  input: {
    flex: 1,
    minWidth: 0,
    padding: 0,
    fontFamily: typography.message.fontFamily,
    fontSize: typography.message.fontSize,
    color: colors.text,
    includeFontPadding: false,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  singleLine: {minHeight: sizes.control - 2},
  multiline: {
    minHeight: 104,
    paddingVertical: 14,
    lineHeight: typography.message.lineHeight,
    textAlignVertical: 'top',
  },
  pickerText: {flex: 1, paddingVertical: 6},
  search: {
    minHeight: sizes.touchTarget,
    borderRadius: radii.pill,
    paddingLeft: 14,
    borderColor: colors.outline,
  },
  searchInput: {minHeight: sizes.touchTarget, fontSize: typography.body.fontSize},
}));
