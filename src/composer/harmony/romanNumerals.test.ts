import { readProgression } from './romanNumerals';

test.each([
  ['i', 0, 'triad'],
  ['iv9', 3, 'ninth'],
  ['VImaj7', 5, 'seventh'],
  ['VIIsus4', 6, 'sus4'],
])('%s stands on degree %d, as a %s', (symbol, degree, shape) => {
  expect(readProgression(symbol)).toEqual([{ degree, shape }]);
});

test.each(['ivm7', 'VIII'])('the misspelt symbol %s is refused', (symbol) => {
  expect(() => readProgression(`i7 ${symbol}`)).toThrow(`"${symbol}" is not a chord symbol.`);
});
