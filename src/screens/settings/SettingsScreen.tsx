import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Avatar,
  IconTile,
  ListRow,
  RowCard,
  Screen,
  ScreenHeader,
  SectionHeader,
} from '../../components';
import {shareAccountExport, shareBandArchive} from '../../core/account/exportThunks';
import {selectActiveBand, selectIsAdmin} from '../../core/bands/bandSelectors';
import {selectUser} from '../../core/session/sessionSlice';
import {useAppSelector, useLeaveBand, useSignOut} from '../../hooks';
import type {ScreenProps} from '../../navigation/routes';
import {useTheme} from '../../theme';
import {ConfirmEmailBanner} from './ConfirmEmailBanner';
import {DeleteAccountSheet} from './DeleteAccountSheet';
import {ExportRow} from './ExportRow';

export function SettingsScreen({navigation}: ScreenProps<'Settings'>) {
  const {t} = useTranslation();
  const theme = useTheme();
  const confirmSignOut = useSignOut();
  const leaveBand = useLeaveBand();
  const user = useAppSelector(selectUser);
  const band = useAppSelector(selectActiveBand);
  const isAdmin = useAppSelector(selectIsAdmin);
  const darkMode = useAppSelector(state => state.preferences.darkMode);
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  if (!user) {
    return null;
  }
  return (
    <Screen
      header={<ScreenHeader title={t('settings.title')} subtitle={user.email} />}
      offlineText={t('settings.offline')}
      needsBandData={false}>
      <RowCard>
        <ListRow
          hasChevron
          title={user.displayName}
          subtitle={t('settings.editProfile')}
          leading={<Avatar userId={user.id} />}
          onPress={() => navigation.navigate('EditProfile')}
        />
        <ListRow
          hasChevron
          title={t('settings.theme')}
          subtitle={`${theme.name} · ${t(`settings.modes.${darkMode}`)}`}
          leading={<IconTile icon="palette-outline" />}
          onPress={() => navigation.navigate('Theme')}
        />
        <ListRow
          hasChevron
          title={t('notifications.title')}
          subtitle={t('notifications.summary')}
          leading={<IconTile icon="bell-outline" />}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      </RowCard>

      <SectionHeader title={t('settings.account')} />
      {!user.isEmailVerified && <ConfirmEmailBanner email={user.email} />}
      <RowCard>
        <ListRow
          hasChevron
          title={t(user.hasPassword ? 'auth.changePassword' : 'auth.setPassword')}
          subtitle={user.hasPassword ? undefined : t('settings.noPasswordHint')}
          leading={<IconTile icon="lock-outline" />}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </RowCard>
      <RowCard>
        <ListRow
          title={t('settings.signOut')}
          leading={<IconTile tone="neutral" icon="logout" />}
          onPress={() => confirmSignOut('signOut')}
        />
        <ListRow
          title={t('settings.signOutEverywhere')}
          subtitle={t('settings.signOutEverywhereHint')}
          leading={<IconTile tone="neutral" icon="cellphone-remove" />}
          onPress={() => confirmSignOut('signOutEverywhere')}
        />
      </RowCard>

      <SectionHeader title={t('settings.data')} />
      <RowCard>
        <ExportRow
          icon="file-account-outline"
          title={t('settings.exportAccount')}
          subtitle={t('settings.exportAccountHint')}
          shareExport={shareAccountExport()}
        />
        {band && isAdmin && (
          <ExportRow
            icon="folder-zip-outline"
            title={t('settings.exportBand', {name: band.name})}
            subtitle={t('settings.exportBandHint')}
            shareExport={shareBandArchive(band)}
          />
        )}
      </RowCard>

      <RowCard>
        {band && (
          <ListRow
            title={leaveBand.label}
            subtitle={leaveBand.hint}
            leading={
              <IconTile
                tone="neutral"
                icon={leaveBand.deletesBand ? 'trash-can-outline' : 'exit-to-app'}
              />
            }
            onPress={leaveBand.confirmAndLeave}
          />
        )}
        <ListRow
          title={t('settings.deleteAccount')}
          titleColor="danger"
          leading={<IconTile tone="danger" icon="trash-can-outline" />}
          onPress={() => setIsDeleteSheetOpen(true)}
        />
      </RowCard>
      <DeleteAccountSheet isOpen={isDeleteSheetOpen} onClose={() => setIsDeleteSheetOpen(false)} />
    </Screen>
  );
}
