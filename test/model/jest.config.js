const { projects, ...options } = require('../../jest.config');

/** The model's suites on the preview's own samples, which take too long for `npm test`. */
module.exports = {
  ...options,
  ...projects.find(({ displayName }) => displayName === 'logic'),
  rootDir: '../..',
  testMatch: ['<rootDir>/test/model/*.long.ts'],
};
