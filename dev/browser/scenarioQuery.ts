import type { ScenarioQuery } from '../scenario';

const SESSION_KEY = 'scenarioQuery';

/** Navigation drops the query from the address, so a reload reuses the one that opened the tab. */
export const readScenarioQuery = (): ScenarioQuery => {
  const [navigation] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[];
  if (navigation?.type !== 'reload') sessionStorage.setItem(SESSION_KEY, window.location.search);
  return Object.fromEntries(new URLSearchParams(sessionStorage.getItem(SESSION_KEY) ?? ''));
};
