import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ListRow, Text, useIsTextLarge} from '..';
import {formatDuration} from '../../domain/duration';
import type {SongFields} from '../../services/api';
import {KeyBadge} from './KeyBadge';

const MAX_DETAIL_COUNT = 2;

interface SongRowProps extends Omit<ComponentProps<typeof ListRow>, 'title'> {
  song: SongFields;
}

/** Key, title, artist and tags, then tempo and length unless trailing is set. */
export function SongRow({song, ...props}: SongRowProps) {
  return (
    <ListRow
      title={song.title}
      subtitle={[song.artist, ...(song.tags ?? [])]
        .filter(Boolean)
        .slice(0, MAX_DETAIL_COUNT)
        .join(' · ')}
      leading={<KeyBadge songKey={song.key} />}
      trailing={<TempoAndLength song={song} />}
      {...props}
    />
  );
}

/** A column at the end of the row, or with large text a line below the title. */
function TempoAndLength({song: {tempo, durationSec}}: {song: SongFields}) {
  const {t} = useTranslation();
  const isTextLarge = useIsTextLarge();
  return (
    <View style={isTextLarge ? styles.line : styles.column}>
      {!!tempo && (
        <Text variant="label">
          {tempo}{' '}
          <Text variant="micro" weight="regular" color="textMuted">
            {t('songs.bpm')}
          </Text>
        </Text>
      )}
      {!!durationSec && (
        <Text variant="caption" color="textMuted">
          {formatDuration(durationSec)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {alignItems: 'flex-end'},
  line: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
  },
});
