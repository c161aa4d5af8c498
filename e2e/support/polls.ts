import {randomUUID} from 'node:crypto';
import type {ApiClient} from '../../dev/seed/ApiClient';
import {HOUR_MS} from '../../src/domain/timeUnits';
import type {Poll} from '../../src/services/api';

/** Creates "Which night?" with the options Monday and Thursday. It closes after openMs. */
export function createPoll(creator: ApiClient, bandId: string, openMs = HOUR_MS): Promise<Poll> {
  return creator.call('createPoll', {
    bandId,
    createPollRequest: {
      id: randomUUID(),
      question: 'Which night?',
      options: [{text: 'Monday'}, {text: 'Thursday'}],
      multi: false,
      closesAt: new Date(Date.now() + openMs).toISOString(),
    },
  });
}

export function castVote(voter: ApiClient, poll: Poll, optionIndex: number): Promise<Poll> {
  return voter.call('setPollVote', {
    bandId: poll.bandId,
    pollId: poll.id,
    setPollVoteRequest: {optionIds: [poll.options[optionIndex].id]},
  });
}
