import moment from 'moment';
import {useTranslation} from 'react-i18next';
import type {IconName} from '../../components';
import {selectPinnedAnnouncementCount} from '../../core/announcements/announcementSelectors';
import {selectActiveBand, selectActiveMembers, selectIsAdmin} from '../../core/bands/bandSelectors';
import {selectMemberUnavailabilities} from '../../core/calendar/calendarSelectors';
import {selectBandFiles} from '../../core/files/fileSelectors';
import {selectKittyBalance, selectPendingEntryCount} from '../../core/kitty/kittySelectors';
import {selectOpenPolls} from '../../core/polls/pollSelectors';
import {selectStreaks} from '../../core/practice/practiceSelectors';
import {selectUserId} from '../../core/session/sessionSlice';
import {getChosenOptionIds} from '../../domain/polls';
import {useAppSelector, useMoneyFormats, useNow, useToday} from '../../hooks';

export interface MenuItem {
  route:
    | 'Practice'
    | 'Kitty'
    | 'Polls'
    | 'Announcements'
    | 'Files'
    | 'Members'
    | 'BlockedDates'
    | 'Timeline'
    | 'Settings';
  icon: IconName;
  title: string;
  summary: string;
  /** How many things wait for the user there. */
  badgeCount?: number;
}

export function useMenuItems(): MenuItem[] {
  const {t} = useTranslation();
  const today = useToday();
  const nowMs = useNow();
  const {formatMoney} = useMoneyFormats();
  const userId = useAppSelector(selectUserId);
  const band = useAppSelector(selectActiveBand);
  const streakDays = useAppSelector(state => selectStreaks(state, today).currentStreakDays);
  const balanceMinor = useAppSelector(selectKittyBalance);
  const unconfirmedCount = useAppSelector(state =>
    selectIsAdmin(state) ? selectPendingEntryCount(state) : 0,
  );
  const openPolls = useAppSelector(state => selectOpenPolls(state, nowMs));
  const pinnedCount = useAppSelector(selectPinnedAnnouncementCount);
  const fileCount = useAppSelector(selectBandFiles).length;
  const memberCount = useAppSelector(selectActiveMembers).length;
  const blockedRanges = useAppSelector(state => selectMemberUnavailabilities(state, userId));

  return [
    {
      route: 'Practice',
      icon: 'fire',
      title: t('more.practice'),
      summary: streakDays > 0 ? t('more.streak', {count: streakDays}) : t('more.noStreak'),
    },
    {
      route: 'Kitty',
      icon: 'wallet-outline',
      title: t('more.kitty'),
      summary: formatMoney(balanceMinor),
      badgeCount: unconfirmedCount,
    },
    {
      route: 'Polls',
      icon: 'poll',
      title: t('more.polls'),
      summary:
        openPolls.length > 0
          ? t('more.openPolls', {count: openPolls.length})
          : t('more.noOpenPolls'),
      badgeCount: openPolls.filter(poll => getChosenOptionIds(poll, userId).length === 0).length,
    },
    {
      route: 'Announcements',
      icon: 'bullhorn-outline',
      title: t('more.announcements'),
      summary: pinnedCount > 0 ? t('more.pinned', {count: pinnedCount}) : t('more.nonePinned'),
    },
    {
      route: 'Files',
      icon: 'folder-outline',
      title: t('more.files'),
      summary: t('more.fileCount', {count: fileCount}),
    },
    {
      route: 'Members',
      icon: 'account-group-outline',
      title: t('band.members'),
      summary: t('more.peopleCount', {count: memberCount}),
    },
    {
      route: 'BlockedDates',
      icon: 'calendar-remove-outline',
      title: t('more.availability'),
      summary: t('more.blockedCount', {
        count: blockedRanges.filter(range => range.to >= today).length,
      }),
    },
    {
      route: 'Timeline',
      icon: 'timeline-text-outline',
      title: t('timeline.title'),
      summary: t('more.since', {year: moment(band?.createdAt).year()}),
    },
    {
      route: 'Settings',
      icon: 'cog-outline',
      title: t('more.settings'),
      summary: t('more.settingsSummary'),
    },
  ];
}
