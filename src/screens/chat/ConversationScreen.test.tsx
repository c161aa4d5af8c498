import {act, fireEvent, screen, userEvent} from '@testing-library/react-native';
import {times} from 'lodash';
import {buildChannel, buildMessage} from '../../../dev/fakes/chatRecords';
import {renderApp} from '../../../dev/testing/renderApp';
import {buildMember, startOfflineBand, testBand} from '../../../dev/testing/testCore';
import {channelSaved, messageReceived, rangeLoaded} from '../../core/chat/chatSlice';
import type {AppStore} from '../../core/createCore';
import {MessageBubble} from './messages/MessageBubble';

// Each render of a row renders its bubble once.
jest.mock('./messages/MessageBubble', () => ({
  MessageBubble: jest.fn(jest.requireActual('./messages/MessageBubble').MessageBubble),
}));

const renderBubble = jest.mocked(MessageBubble);
const members = times(30, index => buildMember(`user-${index + 1}`));
const scope = {bandId: testBand.id, channelId: 'general'};

/** Opens #general offline, scrolled so that its view holds messageCount messages. */
async function openConversation(messageCount: number, {hasOlder = false} = {}): Promise<AppStore> {
  const core = await startOfflineBand({members});
  const {store} = core;
  const messages = times(messageCount, index => buildMessage(index + 1, scope));
  const range = {...scope, messages, hasOlder, hasNewer: false, version: messageCount};
  store.dispatch(
    channelSaved(
      buildChannel({bandId: testBand.id, lastMessageVersion: messageCount, version: messageCount}),
    ),
  );
  store.dispatch(rangeLoaded({address: {table: 'caches', key: 'general'}, range}));
  // The list reports its visible rows from a timer, which must fire only inside act.
  jest.useFakeTimers();
  await renderApp(core);
  await userEvent.press(screen.getByRole('tab', {name: 'Chat'}));
  await userEvent.press(await screen.findByRole('button', {name: /^general/}));
  await screen.findByLabelText('Message');
  const [key] = Object.keys(store.getState().chat.views);
  await act(async () => store.dispatch(rangeLoaded({address: {table: 'views', key}, range})));
  return store;
}

afterEach(() => jest.useRealTimers());

it.each([5, 5000])('renders at most 3 rows for a message that follows %i', async messageCount => {
  const store = await openConversation(messageCount);
  expect(renderBubble).toHaveBeenCalled();
  renderBubble.mockClear();

  await act(async () => store.dispatch(messageReceived(buildMessage(messageCount + 1, scope))));

  expect(renderBubble.mock.calls.length).toBeLessThanOrEqual(3);
});

it('shows a message that arrives', async () => {
  const store = await openConversation(5);

  await act(async () => store.dispatch(messageReceived(buildMessage(6, scope))));

  expect(await screen.findByText('Message 6')).toBeOnTheScreen();
});

it('starts at the latest message when the first page had no row', async () => {
  const store = await openConversation(0, {hasOlder: true});
  const [key] = Object.keys(store.getState().chat.views);
  const messages = times(200, index => buildMessage(index + 1, scope));
  const range = {...scope, messages, hasOlder: false, hasNewer: false, version: 200};

  await act(async () => store.dispatch(rangeLoaded({address: {table: 'views', key}, range})));

  expect(screen.getByText('Message 200')).toBeOnTheScreen();
});

it('renders no row for a keystroke', async () => {
  await openConversation(5);
  await screen.findByText('Message 5');
  renderBubble.mockClear();

  await userEvent.type(screen.getByLabelText('Message'), 'a');

  expect(renderBubble).not.toHaveBeenCalled();
});

it('keeps a message of 4,001 characters and says how far over it is', async () => {
  await openConversation(0);

  fireEvent.changeText(screen.getByLabelText('Message'), '🎸'.repeat(4001));

  expect(await screen.findByText('1 character too long')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
});

it('suggests 10 of 29 other members for a mention', async () => {
  await openConversation(0);

  await userEvent.type(screen.getByLabelText('Message'), '@');

  expect(screen.getAllByRole('button', {name: /^Mention /})).toHaveLength(10);
});
