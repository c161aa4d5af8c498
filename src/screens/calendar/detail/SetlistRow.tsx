import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Icon, ListRow, Text} from '../../../components';
import type {LinkedSetlist} from '../../../components/calendar/useLinkedSetlist';

interface SetlistRowProps {
  setlist: LinkedSetlist | undefined;
  /** Set for a user who may link a setlist. */
  onLink?(): void;
}

export function SetlistRow({setlist, onLink}: SetlistRowProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  if (!setlist) {
    return (
      <ListRow
        title={t(onLink ? 'calendar.detail.linkSetlist' : 'calendar.editor.noSetlist')}
        subtitle={t('calendar.detail.needsSetlist')}
        leading={<Icon name="playlist-plus" color="textMuted" />}
        hasChevron={onLink !== undefined}
        onPress={onLink}
      />
    );
  }
  return (
    <ListRow
      title={setlist.name}
      leading={<Icon name="playlist-music-outline" color="primary" />}
      trailing={
        <Text variant="caption" color="textMuted">
          {setlist.summary}
        </Text>
      }
      hasChevron
      onPress={() => navigation.navigate('Setlist', {setlistId: setlist.id})}
    />
  );
}
