import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { LiveTouchable } from './LiveTouchable';

function showButton(props) {
  const onPress = jest.fn();
  render(<LiveTouchable aria-label="Mute" onPress={onPress} {...props} />);
  return onPress;
}

function touch(...states) {
  const events = states.map((state) => ({ state }));
  act(() => fireGestureHandler(getByGestureTestId('Mute tap'), events));
}

test('a tap presses it once', () => {
  const onPress = showButton();
  touch(State.BEGAN, State.ACTIVE, State.END);
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a finger that slides away presses nothing', () => {
  const onPress = showButton();
  touch(State.BEGAN, State.FAILED);
  expect(onPress).not.toHaveBeenCalled();
});

test.each(['accessibilityTap', 'accessibilityAction'])(
  'a screen reader presses it by %s',
  (event) => {
    const onPress = showButton();
    fireEvent(screen.getByLabelText('Mute'), event);
    expect(onPress).toHaveBeenCalledTimes(1);
  },
);

test('a screen reader cannot press it while it is disabled', () => {
  const onPress = showButton({ disabled: true });
  fireEvent(screen.getByLabelText('Mute'), 'accessibilityTap');
  expect(onPress).not.toHaveBeenCalled();
});
