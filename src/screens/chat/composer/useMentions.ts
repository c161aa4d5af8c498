import {sortBy} from 'lodash';
import {selectActiveMembers} from '../../../core/bands/bandSelectors';
import {selectTable} from '../../../core/resources/resourceSelectors';
import {selectUserId} from '../../../core/session/sessionSlice';
import {encodeMentions} from '../../../domain/chat/messageText';
import {countCodePoints} from '../../../domain/text';
import {useAppSelector} from '../../../hooks';
import {fieldLimits} from '../../../services/api';
import type {Channel, Member} from '../../../services/api';

export interface Mentions {
  /** The others who can read the channel. */
  mentionables: Member[];
  /** typedText as the server stores it. */
  storedText: string;
  excessLength: number;
}

/** pickedUserIds decide between members of the same name, and keep a mention of someone who has left. */
export function useMentions(
  channel: Channel,
  typedText: string,
  pickedUserIds: string[],
): Mentions {
  const userId = useAppSelector(selectUserId);
  const activeMembers = useAppSelector(selectActiveMembers);
  const allMembers = useAppSelector(state => selectTable(state, 'members'));
  const candidates = Object.values(allMembers).filter(
    member => member.status === 'active' || pickedUserIds.includes(member.id),
  );
  const storedText = encodeMentions(
    typedText.trim(),
    sortBy(candidates, member => !pickedUserIds.includes(member.id)),
  );
  return {
    mentionables: activeMembers.filter(
      ({id}) => id !== userId && (channel.kind === 'channel' || channel.memberIds.includes(id)),
    ),
    storedText,
    excessLength: countCodePoints(storedText) - fieldLimits.SendMessageRequest.text.maxLength,
  };
}
