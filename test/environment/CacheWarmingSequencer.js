const { default: TestSequencer } = require('@jest/test-sequencer');

const isScreenTest = (test) => /(app|hooks|acceptance)[\\/].*\.tsx$/.test(test.path);

/**
 * With a cold cache, workers that start screen tests together each transform all of React Native. This starts
 * one screen test per platform, and holds the others back until the tests that need no React Native have run.
 */
module.exports = class CacheWarmingSequencer extends TestSequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const screenTests = sortedTests.filter(isScreenTest);
    const oneTestPerProject = new Map(screenTests.map((test) => [test.context.config.id, test])).values();
    const otherTests = sortedTests.filter((test) => !isScreenTest(test));
    return [...new Set([...oneTestPerProject, ...otherTests, ...screenTests])];
  }
};
