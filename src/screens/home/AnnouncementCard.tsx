import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Card, Text, useFontScale} from '../../components';
import {selectHomeAnnouncement} from '../../core/announcements/announcementSelectors';
import {useAppSelector, useDateFormats, useMemberNames} from '../../hooks';
import {CardLabel} from './CardLabel';

const LINE_COUNT = 4;

/** Renders nothing while the band has no announcement. */
export function AnnouncementCard() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatAge} = useDateFormats();
  const {getShortName} = useMemberNames();
  const lineCount = Math.round(LINE_COUNT * Math.max(useFontScale(), 1));
  const announcement = useAppSelector(selectHomeAnnouncement);
  if (!announcement) {
    return null;
  }
  return (
    <Card onPress={() => navigation.navigate('Announcements')}>
      <CardLabel
        icon={announcement.pinned ? 'pin' : 'bullhorn'}
        label={t('announcements.one')}
        detail={`${getShortName(announcement.authorId)} · ${formatAge(announcement.createdAt)}`}
      />
      <Text numberOfLines={lineCount}>{announcement.text}</Text>
    </Card>
  );
}
