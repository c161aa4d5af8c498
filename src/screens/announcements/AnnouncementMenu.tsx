import {useTranslation} from 'react-i18next';
import {ActionSheet} from '../../components';
import {
  deleteAnnouncement,
  setAnnouncementPinned,
} from '../../core/announcements/announcementThunks';
import {useAction, useAppDispatch, useConfirm, useOnlineOnlyAction} from '../../hooks';
import type {Announcement} from '../../services/api';

interface AnnouncementMenuProps {
  announcement: Announcement;
  isOpen: boolean;
  onClose(): void;
}

export function AnnouncementMenu({announcement, ...sheetProps}: AnnouncementMenuProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const {runAction} = useAction();
  const onlineOnly = useOnlineOnlyAction();
  const {pinned} = announcement;

  async function confirmAndDelete() {
    if (
      await confirm({
        title: t('announcements.deleteTitle'),
        text: t('announcements.deleteText'),
        confirmLabel: t('common.delete'),
      })
    ) {
      await runAction(() => dispatch(deleteAnnouncement(announcement)));
    }
  }

  return (
    <ActionSheet
      {...sheetProps}
      title={t('announcements.one')}
      actions={[
        {
          ...onlineOnly,
          icon: pinned ? 'pin-off-outline' : 'pin-outline',
          label: t(pinned ? 'announcements.unpin' : 'announcements.pin'),
          onPress: () => runAction(() => dispatch(setAnnouncementPinned(announcement, !pinned))),
        },
        {
          ...onlineOnly,
          icon: 'trash-can-outline',
          label: t('common.delete'),
          isDestructive: true,
          onPress: confirmAndDelete,
        },
      ]}
    />
  );
}
