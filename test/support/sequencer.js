const { default: DefaultSequencer } = require('@jest/test-sequencer');

/**
 * The long files start first, so that the short ones keep every worker busy until the end. Workers
 * that load the app at the same time each transform all of it, so one app file fills the transform
 * cache while the other workers run the long logic files.
 */
const PRIORITY_PATTERNS = [
  /app.guide.index\.test/,
  /guide-safety\.test|failure-at-each-call\.test/,
  /test.faults./,
  /[\\/]index\.test/,
  /./,
];

function getPriority(test) {
  return PRIORITY_PATTERNS.findIndex(pattern => pattern.test(test.path));
}

module.exports = class extends DefaultSequencer {
  sort(tests) {
    return super.sort(tests).sort((first, second) => getPriority(first) - getPriority(second));
  }
};
