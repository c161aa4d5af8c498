import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionSheet} from '../../components';
import {selectCanManage} from '../../core/bands/bandSelectors';
import {deleteSetlist} from '../../core/setlists/setlistThunks';
import {
  useAction,
  useAppDispatch,
  useAppSelector,
  useConfirm,
  useGoBack,
  useOnlineOnlyAction,
  useRecord,
} from '../../hooks';
import {NameSheet} from './NameSheet';

interface SetlistMenuProps {
  setlistId: string;
  name: string;
  isOpen: boolean;
  onClose(): void;
  onRename(name: string): void;
  onDuplicate(): void;
}

export function SetlistMenu({
  setlistId,
  name,
  isOpen,
  onClose,
  onRename,
  onDuplicate,
}: SetlistMenuProps) {
  const {t} = useTranslation();
  const goBack = useGoBack();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const {runAction} = useAction();
  const stored = useRecord('setlists', setlistId);
  const canDelete = useAppSelector(state => !!stored && selectCanManage(state, stored));
  const onlineOnly = useOnlineOnlyAction();
  const [isRenaming, setIsRenaming] = useState(false);

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('setlists.deleteTitle', {name}),
      text: t('setlists.deleteText'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed && (await runAction(() => dispatch(deleteSetlist(setlistId))))) {
      goBack();
    }
  }

  return (
    <>
      <ActionSheet
        title={name}
        isOpen={isOpen}
        onClose={onClose}
        actions={[
          {icon: 'pencil-outline', label: t('setlists.rename'), onPress: () => setIsRenaming(true)},
          {
            ...onlineOnly,
            icon: 'content-copy',
            label: t('setlists.duplicate'),
            onPress: onDuplicate,
          },
          canDelete && {
            ...onlineOnly,
            icon: 'trash-can-outline',
            label: t('setlists.delete'),
            isDestructive: true,
            onPress: confirmDeletion,
          },
        ]}
      />
      <NameSheet
        submitsOnClose
        title={t('setlists.rename')}
        submitLabel={t('common.done')}
        isOpen={isRenaming}
        onClose={() => setIsRenaming(false)}
        initialValues={{name}}
        onSubmit={values => onRename(values.name)}
      />
    </>
  );
}
