import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { CoreContext } from '@/src/hooks/useCore';
import { createFakeServices } from '@/test/fakes/fakeServices';
import { passMs } from '@/test/renderApp';

import { Slider } from './Slider';

/** With the thumb's 28 points taken off, one point of travel is one unit of value. */
const LENGTH = 128;

function Level(props) {
  const [value, setValue] = useState(20);
  const range = { min: 0, max: 100 };
  return (
    <Slider
      label="Level"
      value={value}
      range={range}
      step={1}
      resetValue={50}
      onChange={setValue}
      format={String}
      {...props}
    />
  );
}

const slider = () => screen.getByRole('adjustable', { name: 'Level' });

async function showSlider(props = {}) {
  jest.useFakeTimers();
  render(
    <CoreContext value={{ services: createFakeServices() }}>
      <Level {...props} />
    </CoreContext>,
  );
  fireEvent(slider(), 'layout', { nativeEvent: { layout: { width: LENGTH, height: LENGTH } } });
  await passMs(0);
}

async function perform(gesture, events) {
  act(() => fireGestureHandler(getByGestureTestId(`Level ${gesture}`), events));
  await passMs(0);
}

const drag = (movement) => perform('drag', [{ x: 120 }, { x: 120 }, movement]);

function ask(actionName) {
  fireEvent(slider(), 'accessibilityAction', { nativeEvent: { actionName } });
}

test('a drag moves the value from where it was, in whole steps', async () => {
  await showSlider();
  await drag({ translationX: 30.4 });
  expect(slider()).toHaveAccessibilityValue({ text: '50' });
});

test('a vertical slider rises as the finger goes up', async () => {
  await showSlider({ vertical: true });
  await drag({ translationY: -10 });
  expect(slider()).toHaveAccessibilityValue({ text: '30' });
});

test('a drag past the end stops there', async () => {
  await showSlider();
  await drag({ translationX: -500 });
  expect(slider()).toHaveAccessibilityValue({ text: '0' });
});

test('a double-tap resets the value', async () => {
  await showSlider();
  await perform('reset');
  expect(slider()).toHaveAccessibilityValue({ text: '50' });
});

test.each([
  ['increment', '25'],
  ['decrement', '15'],
  ['reset', '50'],
])("a screen reader's %s gives %s", async (action, text) => {
  await showSlider({ nudge: 5 });
  ask(action);
  expect(slider()).toHaveAccessibilityValue({ text });
});

test('a disabled slider keeps its value', async () => {
  await showSlider({ disabled: true });
  ask('increment');
  expect(slider()).toHaveAccessibilityValue({ text: '20' });
});
