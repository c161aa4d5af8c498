import {partition} from 'lodash';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  ActionBar,
  Avatar,
  Button,
  Card,
  EmptyState,
  flexStyles,
  IconButton,
  ListScreen,
  Row,
  ScreenHeader,
  Text,
} from '../../components';
import {selectAnnouncements} from '../../core/announcements/announcementSelectors';
import {selectActiveBand, selectIsAdmin} from '../../core/bands/bandSelectors';
import {useAppSelector, useDateFormats, useMemberNames} from '../../hooks';
import type {ScreenProps} from '../../navigation/routes';
import type {Announcement} from '../../services/api';
import {AnnouncementMenu} from './AnnouncementMenu';

export function AnnouncementsScreen({navigation}: ScreenProps<'Announcements'>) {
  const {t} = useTranslation();
  const bandName = useAppSelector(selectActiveBand)?.name;
  const isAdmin = useAppSelector(selectIsAdmin);
  const announcements = useAppSelector(selectAnnouncements);
  const sections = useMemo(() => {
    const [pinnedItems, otherItems] = partition(announcements, announcement => announcement.pinned);
    return [
      {title: t('announcements.pinned'), items: pinnedItems},
      {title: t('announcements.unpinned'), items: otherItems},
    ];
  }, [announcements, t]);
  const [menuTarget, setMenuTarget] = useState<Announcement>();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function openMenu(announcement: Announcement) {
    setMenuTarget(announcement);
    setIsMenuOpen(true);
  }

  return (
    <>
      <ListScreen
        isRefreshable
        layout="cards"
        header={<ScreenHeader title={t('announcements.title')} subtitle={bandName} />}
        sections={sections}
        renderItem={announcement => (
          <AnnouncementPost
            announcement={announcement}
            onOpenMenu={isAdmin ? openMenu : undefined}
          />
        )}
        emptyState={
          <EmptyState
            icon="bullhorn-outline"
            title={t('announcements.emptyTitle')}
            text={t(isAdmin ? 'announcements.emptyAdminText' : 'announcements.emptyMemberText')}
          />
        }
        footer={
          isAdmin && (
            <ActionBar>
              <Button
                icon="plus"
                label={t('announcements.new')}
                onPress={() => navigation.navigate('AnnouncementEditor')}
              />
            </ActionBar>
          )
        }
      />
      {menuTarget && (
        <AnnouncementMenu
          announcement={menuTarget}
          isOpen={isMenuOpen}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}

interface AnnouncementPostProps {
  announcement: Announcement;
  onOpenMenu?(announcement: Announcement): void;
}

function AnnouncementPost({announcement, onOpenMenu}: AnnouncementPostProps) {
  const {t} = useTranslation();
  const {formatAge} = useDateFormats();
  const {getFullName} = useMemberNames();
  const {authorId, createdAt, text} = announcement;
  return (
    <Card>
      <Row gap={10}>
        <Avatar userId={authorId} />
        <View style={flexStyles.fill}>
          <Text variant="item">{getFullName(authorId)}</Text>
          <Text variant="caption" color="textMuted">
            {formatAge(createdAt)}
          </Text>
        </View>
        {onOpenMenu && (
          <IconButton
            icon="dots-vertical"
            color="textMuted"
            label={t('common.moreOptions')}
            onPress={() => onOpenMenu(announcement)}
          />
        )}
      </Row>
      <Text variant="message" selectable>
        {text}
      </Text>
    </Card>
  );
}
