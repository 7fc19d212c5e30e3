const { existsSync, readFileSync } = require('node:fs');

/** Returns null when the runner wrote no report, because an earlier step failed. */
function readReport(filePath) {
  return existsSync(filePath) ? JSON.parse(readFileSync(filePath, 'utf8')) : null;
}

const jestReport = readReport('jest-results.json');
const playwrightStats = readReport('playwright-results.json')?.stats;

const passedCount = (jestReport?.numPassedTests ?? 0) + (playwrightStats?.expected ?? 0);
const failedCount =
  (jestReport?.numFailedTests ?? 0) +
  (jestReport?.numRuntimeErrorTestSuites ?? 0) +
  (playwrightStats?.unexpected ?? 0);

console.log(`${passedCount} passed, ${failedCount} failed`);
