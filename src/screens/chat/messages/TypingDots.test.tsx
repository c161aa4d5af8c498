import {render} from '@testing-library/react-native';
import {Animated} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {getTheme, ThemeContext} from '../../../theme';
import {TypingDots} from './TypingDots';

jest.mock('react-native-reanimated', () => ({useReducedMotion: jest.fn()}));

afterEach(() => jest.restoreAllMocks());

it.each([
  [false, 1],
  [true, 0],
])('with reduced motion %s starts %i animation loops', (isMotionReduced, expectedCount) => {
  jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
  const start = jest.fn();
  jest.spyOn(Animated, 'loop').mockReturnValue({start, stop: jest.fn(), reset: jest.fn()});

  render(
    <ThemeContext value={getTheme('backline', 'light')}>
      <TypingDots />
    </ThemeContext>,
  );

  expect(start).toHaveBeenCalledTimes(expectedCount);
});
