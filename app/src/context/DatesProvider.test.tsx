import { act, renderHook } from '@testing-library/react-native';
import { DatesProvider, useDates } from './DatesProvider';

afterEach(() => jest.useRealTimers());

test('what was today is worded as yesterday once midnight has passed', () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 6, 23, 59) });
  const { result } = renderHook(useDates, { wrapper: DatesProvider });
  expect(result.current.formatDay('2027-01-06')).toBe('Today');
  act(() => jest.advanceTimersByTime(120_000));
  expect(result.current.formatDay('2027-01-06')).toBe('Yesterday');
});
