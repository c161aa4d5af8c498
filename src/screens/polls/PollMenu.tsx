import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ActionSheet} from '../../components';
import {closePoll, deletePoll} from '../../core/polls/pollThunks';
import {useAction, useAppDispatch, useConfirm, useGoBack, useOnlineOnlyAction} from '../../hooks';
import type {Poll} from '../../services/api';

interface PollMenuProps {
  poll: Poll;
  isPollOpen: boolean;
  isOpen: boolean;
  onClose(): void;
}

/** What the poll's creator and admins can do to it. */
export function PollMenu({poll, isPollOpen, ...sheetProps}: PollMenuProps) {
  const {t} = useTranslation();
  const goBack = useGoBack();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const {runAction} = useAction();
  const onlineOnly = useOnlineOnlyAction();

  async function confirmAndClose() {
    if (
      await confirm({
        title: t('polls.closeTitle'),
        text: t('polls.closeText'),
        confirmLabel: t('polls.closeNow'),
        isDestructive: false,
      })
    ) {
      await runAction(() => dispatch(closePoll(poll)));
    }
  }

  async function confirmAndDelete() {
    const isConfirmed = await confirm({
      title: t('polls.deleteTitle'),
      text: t('polls.deleteText'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed && (await runAction(() => dispatch(deletePoll(poll))))) {
      goBack();
    }
  }

  return (
    <ActionSheet
      {...sheetProps}
      title={poll.question}
      actions={[
        isPollOpen && {
          ...onlineOnly,
          icon: 'clock-edit-outline',
          label: t('polls.changeCloseTime'),
          onPress: () => navigation.navigate('PollCloseTime', {pollId: poll.id}),
        },
        isPollOpen && {
          ...onlineOnly,
          icon: 'lock-outline',
          label: t('polls.closeNow'),
          onPress: confirmAndClose,
        },
        {
          ...onlineOnly,
          icon: 'trash-can-outline',
          label: t('polls.delete'),
          isDestructive: true,
          onPress: confirmAndDelete,
        },
      ]}
    />
  );
}
