import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';
import {keepAwake} from './keepAwake';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

it('keeps the screen on until it is released', () => {
  const release = keepAwake.acquire();
  expect(activateKeepAwake).toHaveBeenCalled();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  release();

  expect(deactivateKeepAwake).toHaveBeenCalled();
});
