import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColorName} from '../../theme';
import {Touchable} from '../controls/Touchable';
import type {TouchableProps} from '../controls/Touchable';
import {Icon} from '../display/Icon';
import {Text} from '../display/Text';
import {useFontScale} from '../display/useFontScale';

/** With less width than this for the title, at normal text size, trailing moves below it. */
const MIN_TITLE_WIDTH = 88;

const VERY_LARGE_FONT_SCALE = 1.75;

interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  leading?: ReactNode;
  /** Static content at the end, inside the pressable area. */
  trailing?: ReactNode;
  /** A control at the end, outside the pressable area, so that screen readers reach it. */
  accessory?: ReactNode;
  hasChevron?: boolean;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
  accessory,
  hasChevron,
  ...touchableProps
}: ListRowProps) {
  const fontScale = useFontScale();
  const lineCount = Math.round(2 * Math.max(fontScale, 1));
  // With very large text, a row has no room for something on both sides of its title.
  const showsLeading = !(accessory || hasChevron) || fontScale < VERY_LARGE_FONT_SCALE;
  const content = (
    <>
      {showsLeading && leading}
      <View style={styles.body}>
        <View style={[styles.texts, {flexBasis: MIN_TITLE_WIDTH * fontScale}]}>
          <Text variant="item" color={titleColor} numberOfLines={lineCount}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="caption" color="textMuted" numberOfLines={lineCount}>
              {subtitle}
            </Text>
          )}
        </View>
        {trailing}
      </View>
      {hasChevron && <Icon name="chevron-right" size={20} color="textMuted" />}
    </>
  );
  return (
    <View style={styles.row}>
      {touchableProps.onPress ? (
        <Touchable {...touchableProps} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {accessory}
    </View>
  );
}

export function SectionHeader({title, detail}: {title: string; detail?: string}) {
  return (
    <View style={styles.sectionHeader}>
      <Text variant="overline" color="textMuted" role="heading" style={styles.sectionTitle}>
        {title}
      </Text>
      {!!detail && (
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 8},
  content: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 11,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    rowGap: 4,
  },
  texts: {flexGrow: 1, flexShrink: 1},
  sectionHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    marginHorizontal: 4,
    marginTop: 4,
    marginBottom: -4,
  },
  sectionTitle: {flexShrink: 1},
});
