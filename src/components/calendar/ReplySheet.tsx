import {useTranslation} from 'react-i18next';
import {selectIsOffline} from '../../core/connection/connectionSlice';
import {useAppSelector} from '../../hooks';
import type {Event, RsvpAnswer} from '../../services/api';
import {ConnectionBanner} from '../feedback/Banner';
import {ActionSheet} from '../layout/ActionSheet';
import {answers, answerStyles} from './answers';

interface ReplySheetProps {
  event: Event;
  answer: RsvpAnswer | undefined;
  isOpen: boolean;
  onAnswer(answer: RsvpAnswer): void;
  onClose(): void;
}

export function ReplySheet({event, answer, isOpen, onAnswer, onClose}: ReplySheetProps) {
  const {t} = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  return (
    <ActionSheet
      title={event.title}
      isOpen={isOpen}
      onClose={onClose}
      actions={answers.map(option => ({
        label: t(`calendar.answers.${option}`),
        icon: answerStyles[option].icon,
        isSelected: option === answer,
        isDisabled: isOffline,
        onPress: () => onAnswer(option),
      }))}>
      <ConnectionBanner offlineText={t('calendar.detail.offlineText')} />
    </ActionSheet>
  );
}
