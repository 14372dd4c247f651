import { bpmInput, nameInput, promptInput, seedInput } from './inputs';

function messageFor(input, typed) {
  return input.safeParse(typed).error?.issues[0].message;
}

describe('a name', () => {
  test('loses its outer spaces and nothing else', () => {
    expect(nameInput.parse('  <b>50%</b>  a/b ')).toBe('<b>50%</b>  a/b');
  });

  test.each([
    'a',
    '夜',
    '🎹',
    'e\u0301',
    '❤️',
    '👍🏽',
    '🇵🇹',
    '👨‍👩‍👧‍👦',
    '🏳️‍🌈',
    '1️⃣',
    'क्षि',
    '\u1112\u1161\u11AB',
  ])('may be sixty of %s', (character) => {
    expect(messageFor(nameInput, character.repeat(60))).toBeUndefined();
  });

  test('may not be only spaces', () => {
    expect(messageFor(nameInput, '   ')).toBe('Enter a name.');
  });

  test.each([61, 1_000_000])('may not be %d characters', (length) => {
    expect(messageFor(nameInput, 'a'.repeat(length))).toBe('Use 60 characters or fewer.');
  });
});

describe('a prompt', () => {
  test.each([0, 300])('may be %d characters', (length) => {
    expect(messageFor(promptInput, '夜'.repeat(length))).toBeUndefined();
  });

  test('may not be 301 characters', () => {
    expect(messageFor(promptInput, 'a'.repeat(301))).toBe('Use 300 characters or fewer.');
  });
});

describe('a tempo', () => {
  test.each([
    ['40', 40],
    [' 240 ', 240],
    ['128,5', 128.5],
    ['128.', 128],
    ['93.3333', 93.33],
    ['174 Bpm', 174],
    ['１２８', 128],
  ])('typed as "%s" is %d', (typed, bpm) => {
    expect(bpmInput.parse(typed)).toBe(bpm);
  });

  test.each(['', '39.9', '241', '-120', 'fast', '1e2', '1,2,0', '9'.repeat(400)])(
    'that is out of range or no number is refused (%#)',
    (typed) => {
      expect(messageFor(bpmInput, typed)).toBe('Enter a tempo from 40 to 240.');
    },
  );
});

describe('a seed', () => {
  test.each([
    ['0', 0],
    [' 42 ', 42],
    ['-7', -7],
    ['  ', undefined],
  ])('typed as "%s" is %s', (typed, seed) => {
    expect(seedInput.parse(typed)).toBe(seed);
  });

  test.each(['1.5', 'abc', '-'])('typed as "%s" is refused', (typed) => {
    expect(messageFor(seedInput, typed)).toBe('Enter a whole number, or leave it empty.');
  });

  test('too long to hold exactly is refused', () => {
    expect(messageFor(seedInput, '1'.repeat(16))).toBe('Use 15 digits or fewer.');
  });
});
