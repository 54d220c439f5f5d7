import { renderHook } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { usePlayerKeys } from './usePlayerKeys';

test('Android’s Back goes to the player, until the player is gone', () => {
  const [leave, remove] = [jest.fn(), jest.fn()];
  const listen = jest.spyOn(BackHandler, 'addEventListener').mockReturnValue({ remove });
  const { unmount } = renderHook(() => usePlayerKeys({ choose() {}, step() {}, leave }));

  const isHandled = listen.mock.calls[0][1]();
  expect(isHandled).toBe(true);
  expect(leave).toHaveBeenCalledTimes(1);
  unmount();
  expect(remove).toHaveBeenCalled();
});
