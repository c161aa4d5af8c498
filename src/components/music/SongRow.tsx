import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ListRow, Text} from '..';
import {formatDuration} from '../../domain/duration';
import type {SongFields} from '../../services/api';
import {KeyBadge} from './KeyBadge';

const MAX_DETAIL_COUNT = 2;

interface SongRowProps extends Omit<ComponentProps<typeof ListRow>, 'title'> {
  song: SongFields;
}

/** Key, title, artist and tags, then tempo and length unless trailing is set. */
export function SongRow({song, ...props}: SongRowProps) {
  const {t} = useTranslation();
  return (
    <ListRow
      title={song.title}
      subtitle={[song.artist, ...(song.tags ?? [])]
        .filter(Boolean)
        .slice(0, MAX_DETAIL_COUNT)
        .join(' · ')}
      leading={<KeyBadge songKey={song.key} />}
      trailing={
        <View>
          {!!song.tempo && (
            <Text variant="label" align="right">
              {song.tempo}{' '}
              <Text variant="micro" weight="regular" color="textMuted">
                {t('songs.bpm')}
              </Text>
            </Text>
          )}
          {!!song.durationSec && (
            <Text variant="caption" color="textMuted" align="right">
              {formatDuration(song.durationSec)}
            </Text>
          )}
        </View>
      }
      {...props}
    />
  );
}
