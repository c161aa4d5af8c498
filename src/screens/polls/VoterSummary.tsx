import {useState} from 'react';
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
import {truncateNameList, useNameList} from '../../components/lists/nameList';
import {useMemberNames} from '../../hooks';
import {sizes} from '../../theme';

/** With less width than this, at normal text size, the names move below the avatars. */
const MIN_TEXT_WIDTH = 90;

interface VoterSummaryProps extends Pick<TextProps, 'variant' | 'color' | 'weight'> {
  userIds: string[];
  sheetTitle: string;
  avatarSize?: number;
  /** Puts the list of names into a sentence. */
  formatText?(names: string): string;
}

/** Avatars and names of userIds. When they are truncated, a press lists them all. */
export function VoterSummary({
  userIds,
  sheetTitle,
  avatarSize,
  formatText = names => names,
  ...textProps
}: VoterSummaryProps) {
  const {getFullName} = useMemberNames();
  const formatNames = useNameList();
  const fontScale = useFontScale();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const shownIds = truncateNameList(userIds);
  const isTruncated = shownIds.length < userIds.length;
  const summary = (
    <Row isWrapping gap={6} style={styles.summary}>
      <AvatarStack userIds={shownIds} size={avatarSize} />
      <Text {...textProps} style={[styles.text, {flexBasis: MIN_TEXT_WIDTH * fontScale}]}>
        {formatText(formatNames(userIds))}
      </Text>
    </Row>
  );
  return (
    <>
      {isTruncated ? (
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
