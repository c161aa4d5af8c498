import {randomUUID} from 'node:crypto';
import moment from 'moment';
import type {DemoUserName, SeedStep} from './types';

interface DemoPoll {
  creator: DemoUserName;
  question: string;
  options: string[];
  multi?: boolean;
  /** The poll is closed early when this is absent. */
  openDays?: number;
  /** The option indexes that each user chose. */
  votes: Partial<Record<DemoUserName, number[]>>;
}

const demoPolls: DemoPoll[] = [
  {
    creator: 'priya',
    question: 'Which rehearsal night?',
    options: ['Tuesday', 'Wednesday', 'Thursday'],
    votes: {nia: [2], theo: [2], priya: [2], marta: [0], jonas: [2]},
  },
  {
    creator: 'theo',
    question: 'Which song is the encore?',
    options: ['Paper Satellites', 'Last Bus to Anywhere', 'Kerosene Waltz', 'Borrowed Weather'],
    openDays: 2,
    votes: {nia: [0], theo: [0], priya: [1], marta: [2]},
  },
  {
    creator: 'marta',
    question: 'New band photo?',
    options: ['On the harbour wall', 'In the van', 'Live shot from the Tram Shed'],
    multi: true,
    openDays: 1,
    votes: {theo: [0, 2], marta: [0], jonas: [1]},
  },
];

export const seedPolls: SeedStep = async ({bandId, users}) => {
  for (const {creator, question, options, multi = false, openDays, votes} of demoPolls) {
    const closesAt = moment()
      .add(openDays ?? 1, 'days')
      .hour(18)
      .startOf('hour')
      .toISOString();
    const poll = await users[creator].call('createPoll', {
      bandId,
      createPollRequest: {
        id: randomUUID(),
        question,
        options: options.map(text => ({text})),
        multi,
        closesAt,
      },
    });
    for (const [voter, indexes] of Object.entries(votes)) {
      const optionIds = indexes.map(index => poll.options[index].id);
      await users[voter as DemoUserName].call('setPollVote', {
        bandId,
        pollId: poll.id,
        setPollVoteRequest: {optionIds},
      });
    }
    if (openDays === undefined) {
      await users[creator].call('closePoll', {bandId, pollId: poll.id});
    }
  }
};
