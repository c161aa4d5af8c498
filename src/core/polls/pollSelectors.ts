import {createSelector} from '@reduxjs/toolkit';
import {sortBy} from 'lodash';
import {isPollOpen} from '../../domain/polls';
import {createRecordListSelector} from '../resources/resourceSelectors';
import type {RootState} from '../types';

const selectPolls = createSelector([createRecordListSelector('polls')], polls =>
  sortBy(polls, poll => Date.parse(poll.closesAt)),
);

const selectNowMs = (_state: RootState, nowMs: number) => nowMs;

/** The polls that are open at nowMs, the next to close first. */
export const selectOpenPolls = createSelector([selectPolls, selectNowMs], (polls, nowMs) =>
  polls.filter(poll => isPollOpen(poll, nowMs)),
);

/** The polls that are closed at nowMs, the last to close first. */
export const selectClosedPolls = createSelector([selectPolls, selectNowMs], (polls, nowMs) =>
  polls.filter(poll => !isPollOpen(poll, nowMs)).reverse(),
);
