import { render, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';

import { ListRow } from './ListRow';

function lineStyleAt(fontScale) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
  render(<ListRow title="Last pressed" value="Bass, row 2" />);
  const [line] = screen.toJSON().children;
  return StyleSheet.flatten(line.props.style);
}

test('a row keeps to one line at the usual text size', () => {
  expect(lineStyleAt(1).flexWrap).toBeUndefined();
});

test('large text puts the value under the title, so that no word is split', () => {
  expect(lineStyleAt(2).flexWrap).toBe('wrap');
});
