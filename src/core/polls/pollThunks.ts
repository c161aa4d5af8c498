import {isEqual} from 'lodash';
import {createAlreadyStoredError} from '../../services/api';
import type {CreatePollRequest, Poll} from '../../services/api';
import {callApi} from '../callApi';
import {selectActiveBandId} from '../resources/resourceSelectors';
import {recordsDeleted, recordsSaved} from '../resources/resourcesSlice';
import type {AppThunk} from '../types';

const savePoll =
  (request: AppThunk<Promise<Poll>>): AppThunk<Promise<Poll>> =>
  async dispatch => {
    const poll = await dispatch(request);
    dispatch(recordsSaved({bandId: poll.bandId, resourceType: 'polls', records: [poll]}));
    return poll;
  };

const listTexts = ({question, options}: Poll | CreatePollRequest) =>
  [question, ...options.map(option => option.text)].map(text => text.trim());

export const createPoll =
  (createPollRequest: CreatePollRequest): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const bandId = selectActiveBandId(getState());
    const poll = await dispatch(savePoll(callApi('createPoll', {bandId, createPollRequest})));
    if (!isEqual(listTexts(poll), listTexts(createPollRequest))) {
      throw createAlreadyStoredError(poll.id);
    }
  };

export const setPollVote = ({bandId, id: pollId}: Poll, optionIds: string[]) =>
  savePoll(callApi('setPollVote', {bandId, pollId, setPollVoteRequest: {optionIds}}));

export const setPollCloseTime = ({bandId, id: pollId}: Poll, closesAt: string) =>
  savePoll(callApi('updatePoll', {bandId, pollId, updatePollRequest: {closesAt}}));

export const closePoll = ({bandId, id: pollId}: Poll) =>
  savePoll(callApi('closePoll', {bandId, pollId}));

export const deletePoll =
  ({bandId, id: pollId}: Poll): AppThunk<Promise<void>> =>
  async dispatch => {
    const deletion = await dispatch(callApi('deletePoll', {bandId, pollId}));
    dispatch(recordsDeleted({bandId, deletions: [deletion]}));
  };
