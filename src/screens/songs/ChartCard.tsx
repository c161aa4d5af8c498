import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Card, flexStyles, Icon, Row, StatusTag, Text} from '../../components';
import {ChordSheet} from '../../components/music';
import {useAppSelector} from '../../hooks';
import type {Song} from '../../services/api';
import {createStyles, radii} from '../../theme';
import type {PersonalKey} from './usePersonalKey';

interface ChartCardProps {
  song: Song;
  personalKey: PersonalKey | null;
  onAddLyrics(): void;
}

/** The notes, the chart and the tags of song. */
export function ChartCard({song, personalKey, onAddLyrics}: ChartCardProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {areChordsHidden, fontSize} = useAppSelector(state => state.songViews);
  return (
    <Card style={styles.chartCard}>
      {song.notes !== '' && (
        <Row gap={10} style={styles.notes}>
          <Icon name="note-text-outline" size={18} color="textMuted" />
          <Text variant="caption" selectable style={flexStyles.fill}>
            {song.notes}
          </Text>
        </Row>
      )}
      {song.lyrics.trim() === '' ? (
        <View style={styles.noLyrics}>
          <Text variant="subtitle" role="heading">
            {t('songs.view.noLyricsTitle')}
          </Text>
          <Text color="textMuted" align="center">
            {t('songs.view.noLyricsText')}
          </Text>
          <Button
            variant="tonal"
            size="small"
            icon="plus"
            label={t('songs.view.addLyrics')}
            onPress={onAddLyrics}
          />
        </View>
      ) : (
        <ChordSheet
          lyrics={song.lyrics}
          sourceKey={personalKey?.writtenKey}
          targetKey={personalKey?.shapeKey}
          areChordsHidden={areChordsHidden}
          fontSize={fontSize}
        />
      )}
      {song.tags.length > 0 && (
        <Row isWrapping gap={6}>
          {song.tags.map(tag => (
            <StatusTag key={tag} label={tag} />
          ))}
        </Row>
      )}
    </Card>
  );
}

const useStyles = createStyles(({colors}) => ({
  chartCard: {gap: 20},
  notes: {
    alignItems: 'flex-start',
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: radii.banner,
    backgroundColor: colors.surfaceVariant,
  },
  noLyrics: {alignItems: 'center', gap: 8, paddingVertical: 16},
}));
