import {useState} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  BareTextInput,
  IconButton,
  Row,
  Text,
  useFontScale,
  useIsTextLarge,
} from '../../../components';
import type {IconButtonProps} from '../../../components';
import {
  completeMention,
  filterMentionables,
  findMentionQuery,
} from '../../../domain/chat/messageText';
import type {Member} from '../../../services/api';
import {createStyles, sizes, typography} from '../../../theme';
import {MentionSuggestions} from './MentionSuggestions';

/** At normal text size. Larger text gets fewer, so that the field still fits above the keyboard. */
const MAX_VISIBLE_LINES = 5;
const BORDER_WIDTH = 1;

interface MessageInputProps {
  label: string;
  /** Large text shows the shorter label instead. */
  placeholder?: string;
  text: string;
  /** pickedUserId is set when the change inserts a suggested mention. */
  onChangeText(text: string, pickedUserId?: string): void;
  /** Positive when the stored form of text is over the limit. */
  excessLength: number;
  mentionables: Member[];
  autoFocus?: boolean;
  leading: ReactNode;
  submitButton: IconButtonProps;
}

/** The text field between two buttons, with mention suggestions and the length error above it. */
export function MessageInput({
  label,
  placeholder = label,
  text,
  onChangeText,
  excessLength,
  mentionables,
  autoFocus,
  leading,
  submitButton,
}: MessageInputProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const lineCount = Math.ceil(MAX_VISIBLE_LINES / useFontScale());
  const isTextLarge = useIsTextLarge();
  const [isFocused, setIsFocused] = useState(false);
  const [cursorIndex, setCursorIndex] = useState(text.length);
  const mentionQuery = findMentionQuery(text, cursorIndex);
  const suggestions =
    mentionQuery === undefined ? [] : filterMentionables(mentionables, mentionQuery);
  const shownPlaceholder = isTextLarge ? label : placeholder;
  const isDisabled = submitButton.isDisabled || excessLength > 0;

  function insertMention(member: Member) {
    const completedText = completeMention(text, cursorIndex, member.displayName);
    setCursorIndex(cursorIndex + completedText.length - text.length);
    onChangeText(completedText, member.id);
  }

  return (
    <>
      {suggestions.length > 0 && (
        <MentionSuggestions members={suggestions} onPick={insertMention} />
      )}
      {excessLength > 0 && (
        <Text variant="caption" color="danger" role="alert" align="center">
          {t('chat.tooLong', {count: excessLength})}
        </Text>
      )}
      <Row style={styles.row}>
        {leading}
        <View style={[styles.box, isFocused && styles.focused, excessLength > 0 && styles.invalid]}>
          <Text
            aria-hidden
            variant="message"
            color="textMuted"
            numberOfLines={text ? lineCount : 1}
            style={[styles.sizer, text !== '' && styles.invisible]}>
            {text ? `${text}\u200b` : shownPlaceholder}
          </Text>
          <BareTextInput
            multiline
            hitSlop={BORDER_WIDTH}
            aria-label={label}
            autoFocus={autoFocus}
            value={text}
            onChangeText={onChangeText}
            onSelectionChange={({nativeEvent}) => setCursorIndex(nativeEvent.selection.end)}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={styles.input}
          />
        </View>
        <IconButton
          {...submitButton}
          variant={isDisabled ? 'neutral' : 'filled'}
          isDisabled={isDisabled}
        />
      </Row>
    </>
  );
}

const textPadding = {paddingHorizontal: 16, paddingVertical: 10};

const useStyles = createStyles(({colors}) => ({
  row: {alignItems: 'flex-end'},
  box: {
    flex: 1,
    minHeight: sizes.touchTarget,
    borderRadius: sizes.touchTarget / 2,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.fieldBorder,
  },
  focused: {borderColor: colors.primary},
  invalid: {borderColor: colors.danger},
  // An invisible copy of the text gives the box its height, which so follows the user's text size.
  // It also draws the placeholder, which a multiline TextInput would wrap instead of truncating.
  sizer: {...textPadding, pointerEvents: 'none'},
  invisible: {opacity: 0},
  input: {
    ...textPadding,
    position: 'absolute',
    width: '100%',
    height: '100%',
    lineHeight: typography.message.lineHeight,
    textAlignVertical: 'top',
  },
}));
