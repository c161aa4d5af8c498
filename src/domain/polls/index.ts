import type {Poll, PollOption} from '../../services/api/api.generated';

export interface OptionResult extends PollOption {
  voterIds: string[];
  /** The share of voters who chose the option, rounded. */
  percent: number;
  isLeading: boolean;
}

/** Reports whether poll takes votes at nowMs. The server's status lags closesAt by seconds. */
export function isPollOpen(poll: Pick<Poll, 'status' | 'closesAt'>, nowMs: number): boolean {
  return poll.status === 'open' && nowMs < Date.parse(poll.closesAt);
}

/** Returns the options that userId chose: none before voting. */
export function getChosenOptionIds(poll: Pick<Poll, 'votes'>, userId: string): string[] {
  return poll.votes?.find(vote => vote.userId === userId)?.optionIds ?? [];
}

/** Counts the votes of each option, in the poll's order. */
export function tallyVotes({options, votes = []}: Pick<Poll, 'options' | 'votes'>): OptionResult[] {
  const voterIdsByOption = options.map(option =>
    votes.filter(vote => vote.optionIds.includes(option.id)).map(vote => vote.userId),
  );
  const leadingCount = Math.max(1, ...voterIdsByOption.map(voterIds => voterIds.length));
  return voterIdsByOption.map((voterIds, index) => ({
    ...options[index],
    voterIds,
    percent: Math.round((100 * voterIds.length) / Math.max(1, votes.length)),
    isLeading: voterIds.length === leadingCount,
  }));
}

/** Returns the options with the most votes: none without votes, and several in a tie. */
export function listLeadingOptions(poll: Pick<Poll, 'options' | 'votes'>): OptionResult[] {
  return tallyVotes(poll).filter(result => result.isLeading);
}

/** Returns the memberIds without a vote, or undefined while the server withholds the votes. */
export function listNonVoterIds(
  poll: Pick<Poll, 'votes' | 'voterCount'>,
  memberIds: string[],
): string[] | undefined {
  const voterIds = new Set(poll.votes?.map(vote => vote.userId));
  return voterIds.size < poll.voterCount ? undefined : memberIds.filter(id => !voterIds.has(id));
}
