import {act, fireEvent, screen} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';
import {createFakeDevice} from '../../../dev/fakes/createFakeDevice';
import {mockFetch} from '../../../dev/testing/mockFetch';
import {renderApp} from '../../../dev/testing/renderApp';
import {startCore, startOfflineBand} from '../../../dev/testing/testCore';
import {linkRequested, linkStepChanged} from '../../core/session/emailLinkSlice';

const pressButton = async (name: string | RegExp) => {
  const button = await screen.findByRole('button', {name});
  await act(async () => fireEvent.press(button));
};

const enterText = async (label: string, text: string) => {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
};

async function openSignInAfterExpiredLink({isPasswordReset}: {isPasswordReset: boolean}) {
  const device = createFakeDevice();
  const core = await startCore(device);
  core.store.dispatch(linkRequested({email: 'ada@example.com', isPasswordReset}));
  core.store.dispatch(linkStepChanged({name: 'failed', errorCode: 'link_expired'}));
  await renderApp({...core, device});
}

describe('SignInScreen', () => {
  it('offers a new link after an expired one', async () => {
    await openSignInAfterExpiredLink({isPasswordReset: false});

    expect(screen.getByRole('radio', {name: 'Email link'})).toBeChecked();
  });

  it('offers a new password reset after an expired one', async () => {
    await openSignInAfterExpiredLink({isPasswordReset: true});

    expect(screen.getByText(/lets you set a new password/)).toBeOnTheScreen();
  });

  it('returns from "Check your email" to the form on Android’s back button', async () => {
    mockFetch(() => ({body: {}}));
    await openSignInAfterExpiredLink({isPasswordReset: false});
    await enterText('Email', 'ada@example.com');
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await pressButton('Email me a link');
    await screen.findByText('Check your email');

    await act(async () =>
      addListener.mock.lastCall?.[1]({type: 'hardwareBackPress', timeStamp: 0}),
    );

    expect(screen.getByLabelText('Email')).toHaveDisplayValue('ada@example.com');
  });
});

describe('ChangePasswordScreen', () => {
  it('asks before it discards a typed password', async () => {
    await renderApp(await startOfflineBand());
    await pressButton('Your account');
    await pressButton(/Change password/);
    await enterText('New password', 'a new password');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('an email link that arrives while a sheet is open', () => {
  async function receiveLinkBehindSheet() {
    const core = await startOfflineBand();
    await renderApp(core);
    await pressButton(/^Switch band/);
    const step = {name: 'confirmServer', token: 'token', serverUrl: 'https://example.com'};
    await act(async () => core.store.dispatch(linkStepChanged(step)));
  }

  it('opens no second sheet', async () => {
    await receiveLinkBehindSheet();

    await expect(screen.findByText('Sign in to another server?')).rejects.toThrow();
  });

  it('opens its sheet after the other has closed', async () => {
    await receiveLinkBehindSheet();

    await pressButton('Close');

    expect(
      await screen.findByText('Sign in to another server?', {}, {timeout: 30_000}),
    ).toBeOnTheScreen();
  });
});
