const Sequencer = require('@jest/test-sequencer').default;

/** While one worker runs the simulation, another transforms React Native for every screen test. */
const PATH_PATTERNS_BY_PRIORITY = [/faults\.test\.ts$/, /\.tsx$/, /\.ts$/];

const getPriority = ({ path }) => PATH_PATTERNS_BY_PRIORITY.findIndex((pattern) => pattern.test(path));

/** Without cached durations Jest starts with the largest file, which leaves a slow one to run alone at the end. */
module.exports = class SlowestFirstSequencer extends Sequencer {
  async sort(tests) {
    const sortedTests = await super.sort(tests);
    return sortedTests.sort((first, second) => getPriority(first) - getPriority(second));
  }
};
