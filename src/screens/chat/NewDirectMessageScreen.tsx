import {xor} from 'lodash';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ActionBar,
  Avatar,
  Button,
  CheckMark,
  EmptyState,
  ListRow,
  ListScreen,
  ScreenHeader,
} from '../../components';
import {selectActiveMembers} from '../../core/bands/bandSelectors';
import {findOrCreateDirectMessage} from '../../core/chat/directMessageThunks';
import {selectUserId} from '../../core/session/sessionSlice';
import {useAction, useAppDispatch, useAppSelector} from '../../hooks';
import type {ScreenProps} from '../../navigation/routes';

export function NewDirectMessageScreen({navigation}: ScreenProps<'NewDirectMessage'>) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {runAction, isRunning} = useAction();
  const userId = useAppSelector(selectUserId);
  const members = useAppSelector(selectActiveMembers);
  const [memberIds, setMemberIds] = useState<string[]>([]);
  const sections = useMemo(
    () => [{title: t('chat.chooseMembers'), items: members.filter(member => member.id !== userId)}],
    [members, t, userId],
  );

  async function openDirectMessage() {
    const channelId = await dispatch(findOrCreateDirectMessage(memberIds));
    navigation.replace('Conversation', {channelId});
  }

  return (
    <ListScreen
      header={
        <ScreenHeader
          title={t('chat.newDirectMessage')}
          subtitle={t('chat.newDirectMessageHint')}
          isEditor
        />
      }
      offlineText={t('common.needsConnection')}
      sections={sections}
      renderItem={member => (
        <ListRow
          role="checkbox"
          aria-label={member.displayName}
          aria-checked={memberIds.includes(member.id)}
          title={member.displayName}
          subtitle={member.instruments.join(', ')}
          leading={<Avatar userId={member.id} />}
          trailing={<CheckMark isChecked={memberIds.includes(member.id)} />}
          onPress={() => setMemberIds(xor(memberIds, [member.id]))}
        />
      )}
      emptyState={
        <EmptyState
          icon="account-multiple-outline"
          title={t('chat.aloneTitle')}
          text={t('chat.aloneText')}
          action={{label: t('chat.invite'), onPress: () => navigation.replace('Members')}}
        />
      }
      footer={
        members.length > 1 && (
          <ActionBar>
            <Button
              label={t('chat.start')}
              isDisabled={memberIds.length === 0}
              isLoading={isRunning}
              onPress={() => runAction(openDirectMessage)}
            />
          </ActionBar>
        )
      }
    />
  );
}
