import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';
import {keepAwake} from './keepAwake';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it('keeps the screen on after acquire', () => {
  keepAwake.acquire();

  expect(activateKeepAwake).toHaveBeenCalled();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
});

it('lets the screen turn off after the release', () => {
  const release = keepAwake.acquire();

  release();

  expect(deactivateKeepAwake).toHaveBeenCalled();
});
