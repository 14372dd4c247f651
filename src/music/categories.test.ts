import { CATEGORIES, isPitched } from './categories';

test('Drums, FX and Perc are the columns that have no key', () => {
  expect(CATEGORIES.filter((category) => !isPitched(category))).toEqual(['Drums', 'FX', 'Perc']);
});
