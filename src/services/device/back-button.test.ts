import { BackHandler } from 'react-native';

import { backButton } from './back-button';

const remove = jest.fn();
const addEventListener = jest.spyOn(BackHandler, 'addEventListener').mockReturnValue({ remove });

const emitPress = () => (addEventListener.mock.lastCall?.[1] as () => boolean)();

it('reports a press', () => {
  const onPress = jest.fn();
  backButton.interceptPresses(onPress);

  emitPress();

  expect(onPress).toHaveBeenCalledTimes(1);
});

it("prevents the system's back action", () => {
  backButton.interceptPresses(jest.fn());

  expect(emitPress()).toBe(true);
});

it("restores the system's back action", () => {
  const restoreBackAction = backButton.interceptPresses(jest.fn());

  restoreBackAction();

  expect(remove).toHaveBeenCalledTimes(1);
});
