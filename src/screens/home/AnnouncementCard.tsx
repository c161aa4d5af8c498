import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Card, Text} from '../../components';
import {selectHomeAnnouncement} from '../../core/announcements/announcementSelectors';
import {useAppSelector, useDateFormats, useMemberNames} from '../../hooks';
import {CardLabel} from './CardLabel';

/** Renders nothing while the band has no announcement. */
export function AnnouncementCard() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatAge} = useDateFormats();
  const {getShortName} = useMemberNames();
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
      <Text numberOfLines={4}>{announcement.text}</Text>
    </Card>
  );
}
