import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {IconTile, ListRow, RowCard} from '../../../components';

const links = [
  {route: 'BlockedDates', icon: 'calendar-remove-outline', textKey: 'blockedDates'},
  {route: 'AttendanceRecord', icon: 'account-check-outline', textKey: 'record'},
  {route: 'CalendarSync', icon: 'calendar-sync-outline', textKey: 'deviceSync'},
] as const;

export function CalendarLinks() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <RowCard>
      {links.map(({route, icon, textKey}) => (
        <ListRow
          key={route}
          title={t(`calendar.${textKey}.title`)}
          subtitle={t(`calendar.${textKey}.subtitle`)}
          leading={<IconTile icon={icon} />}
          hasChevron
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </RowCard>
  );
}
