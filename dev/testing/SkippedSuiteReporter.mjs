/** The test's name up to the title that lists its variables. */
function getSuiteTitle({ fullName }) {
  return /^.*?(?:TEST_|SAMPLE_)[^>]*/.exec(fullName)?.[0].trim() ?? fullName;
}

/** Names the skipped suites, whose titles say which variable enables them. */
export class SkippedSuiteReporter {
  onTestRunEnd(testModules) {
    const skippedTests = testModules.flatMap((testModule) => [
      ...testModule.children.allTests('skipped'),
    ]);
    const titles = new Set(skippedTests.map((test) => getSuiteTitle(test)));
    for (const title of titles) console.log(`Skipped: ${title}`);
    if (titles.size > 0 && process.env.FAIL_ON_SKIPPED_TESTS) {
      console.error('FAIL_ON_SKIPPED_TESTS is set, so skipped tests fail the run.');
      process.exitCode = 1;
    }
  }
}
