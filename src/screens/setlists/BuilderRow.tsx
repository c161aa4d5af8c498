import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {flexStyles, Icon, Row, Text, Touchable, useIsTextLarge} from '../../components';
import {
  formatKeyAndTempo,
  formatTempo,
  getNumberedRowTitle,
  getRowTitle,
} from '../../components/setlists';
import type {SetlistRow, SongRow} from '../../domain/setlists';
import {joinDetails} from '../../domain/text';
import {createStyles, sizes} from '../../theme';
import {formatRowDuration} from './setlistTexts';

const LONG_PRESS_DELAY_MS = 300;

interface BuilderRowProps {
  row: SetlistRow;
  isDragged: boolean;
  onPress(): void;
  onDragStart(): void;
  onMove(offset: number): void;
}

/** A song or a break. Its handle drags at once, and the rest of it after a long press. */
export function BuilderRow({row, isDragged, onPress, onDragStart, onMove}: BuilderRowProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const duration = formatRowDuration(row);
  const isRemoved = row.type === 'song' && !row.song;
  const accentColor = isDragged ? 'primary' : 'textMuted';
  const isTextLarge = useIsTextLarge();
  const lineCount = isTextLarge ? 4 : 2;
  const durationText = !isRemoved && (
    <Text variant="label" weight="regular" color="textMuted">
      {duration ?? '–:––'}
    </Text>
  );
  return (
    <Row gap={0}>
      <Touchable
        aria-label={joinDetails(
          getNumberedRowTitle(row),
          formatKeyAndTempo(row),
          duration,
          row.item.note,
        )}
        accessibilityActions={[
          {name: 'moveUp', label: t('setlists.moveUp')},
          {name: 'moveDown', label: t('setlists.moveDown')},
        ]}
        onAccessibilityAction={({nativeEvent}) =>
          onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)
        }
        delayLongPress={LONG_PRESS_DELAY_MS}
        onLongPress={onDragStart}
        onPress={onPress}
        style={styles.content}>
        <View style={styles.marker}>
          {row.type === 'song' ? (
            <Text variant="label" color={accentColor}>
              {row.songNumber}
            </Text>
          ) : (
            <Icon name="coffee-outline" size={20} color={accentColor} />
          )}
        </View>
        <View style={flexStyles.fill}>
          <Text variant="item" color={isRemoved ? 'textMuted' : 'text'} numberOfLines={lineCount}>
            {getRowTitle(row)}
          </Text>
          <View style={styles.details}>
            {row.type === 'song' && <KeyAndTempo row={row} />}
            {isTextLarge && durationText}
          </View>
          {!!row.item.note && (
            <Row gap={4}>
              <Icon name="note-text-outline" size={14} color="textMuted" />
              <Text
                variant="caption"
                color="textMuted"
                numberOfLines={lineCount}
                style={flexStyles.fill}>
                {row.item.note}
              </Text>
            </Row>
          )}
        </View>
        {!isTextLarge && durationText}
      </Touchable>
      {/* Screen readers reorder through the row's actions instead. */}
      <View
        aria-hidden
        testID={`drag-handle-${getRowTitle(row)}`}
        onStartShouldSetResponder={() => true}
        onResponderGrant={onDragStart}
        style={styles.handle}>
        <Icon name="drag-horizontal-variant" size={20} color={accentColor} />
      </View>
    </Row>
  );
}

function KeyAndTempo({row: {key, song}}: {row: SongRow}) {
  const tempo = song?.tempo ? formatTempo(song.tempo) : '';
  if (!key && !tempo) {
    return null;
  }
  return (
    <Text variant="caption" color="textMuted">
      <Text variant="caption" weight="semiBold" color="primary">
        {key}
      </Text>
      {key && tempo ? ` · ${tempo}` : tempo}
    </Text>
  );
}

const useStyles = createStyles(() => ({
  content: {
    flex: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 8,
  },
  details: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12},
  marker: {minWidth: 20, alignItems: 'center'},
  handle: {
    width: sizes.touchTarget,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: 4,
    marginRight: -10,
  },
}));
