import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionSheet} from '../../../components';
import type {FileUploads} from '../../../components/files';
import {useOnlineOnlyAction} from '../../../hooks';
import type {MessageCard, MessageCardType} from '../../../services/api';
import {cardTypes} from '../messages/cardDescriptions';
import {CardPickerSheet} from './CardPickerSheet';

interface AttachSheetProps {
  fileUploads: FileUploads;
  isOpen: boolean;
  onClose(): void;
  onPickCard(card: MessageCard): void;
}

export function AttachSheet({fileUploads, isOpen, onClose, onPickCard}: AttachSheetProps) {
  const {t} = useTranslation();
  const [picker, setPicker] = useState<{type: MessageCardType; isOpen: boolean}>();
  const onlineOnly = useOnlineOnlyAction();
  const cardActions = (Object.keys(cardTypes) as MessageCardType[]).map(type => ({
    label: t(`chat.cardTypes.${type}`),
    icon: cardTypes[type].icon,
    onPress: () => setPicker({type, isOpen: true}),
  }));
  return (
    <>
      <ActionSheet
        title={t('chat.attach')}
        isOpen={isOpen}
        onClose={onClose}
        actions={[
          {
            label: t('chat.attachPhoto'),
            icon: 'image-outline',
            onPress: fileUploads.pickPhoto,
            ...onlineOnly,
          },
          {
            label: t('chat.attachFile'),
            icon: 'paperclip',
            onPress: fileUploads.pickFiles,
            ...onlineOnly,
          },
          ...cardActions,
        ]}
      />
      {picker && (
        <CardPickerSheet
          {...picker}
          onClose={() => setPicker({...picker, isOpen: false})}
          onPick={onPickCard}
        />
      )}
    </>
  );
}
