import { act, render, screen } from '@testing-library/react-native';

import { Meter } from './Meter';

const filledWidth = () => parseFloat(screen.toJSON().children[0].props.style.width);

test('a phone’s bar starts at its share, and settles on a new one', () => {
  jest.useFakeTimers();
  render(<Meter share={0.2} />);
  expect(filledWidth()).toBe(20);
  screen.rerender(<Meter share={0.6} />);
  act(() => jest.advanceTimersByTime(2000));
  expect(filledWidth()).toBe(60);
});
