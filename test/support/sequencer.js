const { default: DefaultSequencer } = require('@jest/test-sequencer');

/**
 * Workers that load the app at the same time each transform all of it. So one worker fills the
 * transform cache while the others run the logic tests. Within a project, the slowest start first.
 */
const PRIORITY_RULES = [
  ({ path }) => /acceptance.index\.test/.test(path),
  ({ path }) => /guide-safety\.test|test.faults./.test(path),
  ({ context }) => context.config.displayName.name === 'logic',
  ({ path }) => path.endsWith('index.test.ts'),
  () => true,
];

function getPriority(test) {
  return PRIORITY_RULES.findIndex(isMatch => isMatch(test));
}

module.exports = class extends DefaultSequencer {
  sort(tests) {
    return super.sort(tests).sort((first, second) => getPriority(first) - getPriority(second));
  }
};
