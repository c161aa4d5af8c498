import {useState} from 'react';
import {useDraft} from '../../../hooks';
import type {MessageCard} from '../../../services/api';

/** This shape is part of the stored format. */
interface MessageDraft {
  text: string;
  pickedUserIds: string[];
  card?: MessageCard;
}

const emptyDraft: MessageDraft = {text: '', pickedUserIds: []};

/** The unsent input of one conversation. scopeId is a parent message ID or a channel ID. */
export function useMessageDraft(scopeId: string) {
  const {initialValue, saveDraft, clearDraft} = useDraft<MessageDraft>(`message/${scopeId}`);
  const [draft, setDraft] = useState(initialValue ?? emptyDraft);
  return {
    draft,
    updateDraft(changes: Partial<MessageDraft>) {
      const updated = {...draft, ...changes};
      setDraft(updated);
      saveDraft(updated);
    },
    resetDraft() {
      setDraft(emptyDraft);
      clearDraft();
    },
  };
}
