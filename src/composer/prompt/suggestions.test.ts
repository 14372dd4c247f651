import { suggestionsFor } from './suggestions';

test('a word that the prompt already has is not suggested', () => {
  expect(suggestionsFor('Very DEEP', 'Bass')).not.toContain('deep');
});

test('a second instrument, which would be ignored, is not suggested', () => {
  expect(suggestionsFor('acid', 'Bass')).not.toContain('reese');
});

test('a word is still suggested when it is only part of one in the prompt', () => {
  expect(suggestionsFor('slow', 'Vocal')).toContain('low');
});
