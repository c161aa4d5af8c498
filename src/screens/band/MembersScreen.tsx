import moment from 'moment';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Avatar,
  Banner,
  IconTile,
  InviteCodeRow,
  ListRow,
  ListScreen,
  RowCard,
  ScreenHeader,
  StatusTag,
} from '../../components';
import {selectActiveBand, selectActiveMembers, selectIsAdmin} from '../../core/bands/bandSelectors';
import {selectUserId} from '../../core/session/sessionSlice';
import {useAppSelector, useConfirm, useInviteCode, useLeaveBand} from '../../hooks';
import type {ScreenProps} from '../../navigation/routes';

function InviteCard() {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const invite = useInviteCode();

  async function confirmAndReplace() {
    if (
      await confirm({
        title: t('band.replaceCodeTitle'),
        text: t('band.replaceCodeText'),
        confirmLabel: t('band.replace'),
      })
    ) {
      await invite.replaceInviteCode();
    }
  }

  return (
    <RowCard>
      <InviteCodeRow {...invite} />
      <ListRow
        title={t('band.replaceCode')}
        leading={<IconTile icon="refresh" tone="neutral" />}
        onPress={confirmAndReplace}
      />
    </RowCard>
  );
}

export function MembersScreen({navigation}: ScreenProps<'Members'>) {
  const {t} = useTranslation();
  const band = useAppSelector(selectActiveBand);
  const members = useAppSelector(selectActiveMembers);
  const isAdmin = useAppSelector(selectIsAdmin);
  const ownUserId = useAppSelector(selectUserId);
  const leave = useLeaveBand();
  const sections = useMemo(
    () => [{title: t('band.memberCount', {count: members.length}), items: members}],
    [members, t],
  );

  return (
    <ListScreen
      isRefreshable
      header={
        <ScreenHeader
          title={t('band.members')}
          subtitle={band?.name}
          actions={
            isAdmin
              ? [
                  {
                    icon: 'pencil-outline',
                    label: t('band.edit'),
                    onPress: () => navigation.navigate('EditBand'),
                  },
                ]
              : []
          }
        />
      }
      listHeader={
        isAdmin && (
          <>
            {members.length === 1 && (
              <Banner
                tone="primary"
                icon="account-plus-outline"
                title={t('band.soloTitle')}
                text={t('band.soloText')}
              />
            )}
            <InviteCard />
          </>
        )
      }
      sections={sections}
      renderItem={({userId, displayName, instruments, joinedAt, role}) => (
        <ListRow
          title={userId === ownUserId ? t('band.nameWithYou', {name: displayName}) : displayName}
          subtitle={
            instruments.join(', ') ||
            t('band.memberSince', {date: moment(joinedAt).format('MMMM YYYY')})
          }
          leading={<Avatar userId={userId} />}
          trailing={role === 'admin' && <StatusTag label={t('band.admin')} />}
          hasChevron
          onPress={() => navigation.navigate('Profile', {userId})}
        />
      )}
      listFooter={
        <RowCard>
          <ListRow
            title={leave.label}
            subtitle={leave.hint}
            titleColor="danger"
            leading={
              <IconTile
                icon={leave.deletesBand ? 'trash-can-outline' : 'exit-to-app'}
                tone="danger"
              />
            }
            onPress={leave.confirmAndLeave}
          />
        </RowCard>
      }
    />
  );
}
