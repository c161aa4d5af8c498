import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon, MAX_BAR_FONT_SCALE, Row, Text, Touchable} from '../../components';
import {getRowTitle} from '../../components/setlists';
import type {SetlistRow} from '../../domain/setlists';
import {createStyles, shapes} from '../../theme';
import {StageFigure} from './StageFigure';
import {TempoPulse} from './TempoPulse';

/** A longer title is set in the smaller style, to leave room for the chart. */
const MAX_LARGE_TITLE_LENGTH = 17;
/** A longer key, such as C#m, takes the room of its label. */
const MAX_LABELLED_KEY_LENGTH = 2;

interface SongHeadingProps {
  row: SetlistRow;
  positionText: string;
  isCompact: boolean;
  titleLineCount: number;
  isAutoScrolling: boolean;
  onToggleAutoScroll(): void;
}

export function SongHeading({
  row,
  positionText,
  isCompact,
  titleLineCount,
  isAutoScrolling,
  onToggleAutoScroll,
}: SongHeadingProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const title = getRowTitle(row);
  return (
    <View style={styles.heading}>
      <View>
        <Text
          variant="overline"
          color="textMuted"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {positionText}
        </Text>
        <Text
          role="heading"
          accessibilityLiveRegion="polite"
          variant={isCompact || title.length > MAX_LARGE_TITLE_LENGTH ? 'headline' : 'display'}
          numberOfLines={titleLineCount}
          maxFontSizeMultiplier={1}>
          {title}
        </Text>
      </View>
      {row.type === 'song' && row.song && (
        <Row gap={6}>
          <View
            accessible
            aria-label={row.key ? t('setlists.pdf.key', {key: row.key}) : t('gig.noKey')}
            style={styles.tile}>
            {!isCompact && (row.key ?? '').length <= MAX_LABELLED_KEY_LENGTH && (
              <Text variant="overline" color="textMuted" maxFontSizeMultiplier={1.2}>
                {t('gig.key')}
              </Text>
            )}
            <StageFigure isCompact={isCompact} color="chord">
              {row.key ?? '–'}
            </StageFigure>
          </View>
          <TempoPulse
            key={`${row.item.id}/${row.song.tempo}`}
            songTempo={row.song.tempo}
            isCompact={isCompact}
            style={[styles.tile, styles.tempoTile]}
          />
          <Touchable
            aria-label={t(isAutoScrolling ? 'gig.stopAutoScroll' : 'gig.startAutoScroll')}
            onPress={onToggleAutoScroll}
            style={[styles.tile, isAutoScrolling && styles.activeTile]}>
            <Icon
              name={isAutoScrolling ? 'pause' : 'chevron-double-down'}
              size={26}
              color={isAutoScrolling ? 'onPrimary' : 'text'}
            />
          </Touchable>
        </Row>
      )}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  heading: {gap: 8},
  tile: {
    ...shapes.card,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    backgroundColor: colors.surface,
  },
  tempoTile: {flex: 1, paddingRight: 10},
  activeTile: {backgroundColor: colors.primary},
}));
