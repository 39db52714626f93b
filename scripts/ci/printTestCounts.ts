/** Prints the totals of the reports that `npm test` wrote. */
import { existsSync, readFileSync } from 'node:fs';

const JEST_REPORT = 'jest-report.json';
const PLAYWRIGHT_REPORT = 'test-results/playwright.json';

const jestCounts = JSON.parse(readFileSync(JEST_REPORT, 'utf8'));

// Playwright does not run after a Jest failure.
const playwrightCounts = existsSync(PLAYWRIGHT_REPORT)
  ? JSON.parse(readFileSync(PLAYWRIGHT_REPORT, 'utf8')).stats
  : { expected: 0, unexpected: 0 };

const passedCount: number = jestCounts.numPassedTests + playwrightCounts.expected;
const failedCount: number =
  jestCounts.numFailedTests + jestCounts.numRuntimeErrorTestSuites + playwrightCounts.unexpected;

console.log(`${passedCount} passed, ${failedCount} failed`);
