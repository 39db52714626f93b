import type { Page } from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

const MOVE_STEP_COUNT = 8;

/** Puts one finger down per stroke and moves them together. Returns a function that lifts them. */
export const moveFingers = async (page: Page, strokes: { from: Point; to: Point }[]) => {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= MOVE_STEP_COUNT; step += 1) {
    const fraction = step / MOVE_STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: strokes.map(({ from, to }, id) => ({
        id,
        x: from.x + (to.x - from.x) * fraction,
        y: from.y + (to.y - from.y) * fraction,
      })),
    });
  }
  // The later timestamp ends the stroke at rest. After a fling, Chromium ignores the next tap.
  return () =>
    session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
      timestamp: Date.now() / 1000 + 0.1,
    });
};

export const dragFinger = async (page: Page, from: Point, to: Point) => {
  const liftFingers = await moveFingers(page, [{ from, to }]);
  await liftFingers();
};
