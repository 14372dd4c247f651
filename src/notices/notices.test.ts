import { createNotices } from './notices';

function messagesAfter(...shown) {
  const notices = createNotices();
  shown.forEach(notices.show);
  return notices.store.getState().map(({ message }) => message);
}

const news = (message) => ({ tone: 'info', message });

test('a message that repeats is shown once', () => {
  expect(messagesAfter(...['a', 'b', 'a'].map(news))).toEqual(['b', 'a']);
});

test('a fourth piece of news pushes out the first', () => {
  expect(messagesAfter(...['a', 'b', 'c', 'd'].map(news))).toEqual(['b', 'c', 'd']);
});

test('news never pushes out a problem', () => {
  const problem = { tone: 'problem', message: 'Not saved' };

  expect(messagesAfter(problem, ...['a', 'b', 'c'].map(news))).toContain('Not saved');
});
