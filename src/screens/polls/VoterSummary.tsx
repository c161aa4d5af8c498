import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Avatar,
  AvatarStack,
  Icon,
  ListRow,
  ListSheet,
  Row,
  Text,
  Touchable,
  useFontScale,
} from '../../components';
import type {TextProps} from '../../components';
import {useMemberNames} from '../../hooks';
import {sizes} from '../../theme';

const MAX_NAME_COUNT = 5;
const SHORTENED_NAME_COUNT = 3;
/** With less width than this, at normal text size, the names move below the avatars. */
const MIN_TEXT_WIDTH = 90;

interface VoterSummaryProps extends Pick<TextProps, 'variant' | 'color' | 'weight'> {
  userIds: string[];
  sheetTitle: string;
  avatarSize?: number;
  /** Puts the list of names into a sentence. */
  formatText?(names: string): string;
}

/** Avatars and names of userIds. More than MAX_NAME_COUNT are shortened, and a press lists them all. */
export function VoterSummary({
  userIds,
  sheetTitle,
  avatarSize,
  formatText = names => names,
  ...textProps
}: VoterSummaryProps) {
  const {t} = useTranslation();
  const {getFullName, getShortNameOrYou} = useMemberNames();
  const fontScale = useFontScale();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isShortened = userIds.length > MAX_NAME_COUNT;
  const shownIds = isShortened ? userIds.slice(0, SHORTENED_NAME_COUNT) : userIds;
  const names = shownIds.map(getShortNameOrYou).join(', ');
  const hiddenCount = userIds.length - shownIds.length;
  const summary = (
    <Row isWrapping gap={6} style={styles.summary}>
      <AvatarStack userIds={shownIds} size={avatarSize} />
      <Text {...textProps} style={[styles.text, {flexBasis: MIN_TEXT_WIDTH * fontScale}]}>
        {formatText(isShortened ? t('polls.namesAndMore', {names, count: hiddenCount}) : names)}
      </Text>
    </Row>
  );
  return (
    <>
      {isShortened ? (
        <Touchable onPress={() => setIsSheetOpen(true)} style={styles.button}>
          {summary}
          <Icon name="chevron-right" size={20} color="textMuted" />
        </Touchable>
      ) : (
        <Row>{summary}</Row>
      )}
      <ListSheet
        title={sheetTitle}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        items={userIds}
        getKey={userId => userId}
        renderItem={userId => (
          <View style={styles.sheetRow}>
            <ListRow title={getFullName(userId)} leading={<Avatar userId={userId} />} />
          </View>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: {flex: 1},
  text: {flexGrow: 1, flexShrink: 1},
  button: {minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 6},
  sheetRow: {paddingHorizontal: 8},
});
