import { closeSheet, openApp, openTab, pickSearchResult, tapButton } from './support/app';
import { expect, test } from './support/test';

/** A browser has no system text size, so this doubles the sizes of Typography's variants. */
const DOUBLE_TEXT_CSS = Object.entries({ tiny: 11, xs: 12, sm: 14, base: 16, lg: 18, '2xl': 24 })
  .map(
    ([name, sizePx]) =>
      `.text-${name}:not([role=tab] *) { font-size: ${2 * sizePx}px; line-height: 1.35 }`,
  )
  .join('\n');

/** Returns a description of each visible control or text that is unnamed, too small or clipped. */
const listDefects = (page) =>
  page.evaluate(() => {
    const root = document.querySelector('[role=dialog]') ?? document.body;
    const listVisible = (selector) =>
      [...root.querySelectorAll(selector)].filter(
        (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'),
      );
    const getName = (element) => element.ariaLabel ?? element.innerText;
    const controls = listVisible(
      '[role=button], [role=switch], [role=tab], [role=radio], [role=slider]',
    );
    const isClipped = (text) =>
      text.scrollWidth > text.clientWidth + 1 ||
      text.offsetWidth > text.parentElement.offsetWidth + 1;
    return [
      ...controls
        .filter((control) => !/\w/.test(getName(control)))
        .map((control) => `Unnamed: ${control.outerHTML}`),
      ...controls
        .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 44)
        .map((control) => `Small: ${getName(control)}`),
      ...listVisible('[dir=auto]')
        .filter(isClipped)
        .map((text) => `Clipped: ${text.innerText}`),
    ];
  });

test.use({ viewport: { width: 360, height: 640 }, contextOptions: { reducedMotion: 'reduce' } });

for (const [textSize, css] of [
  ['100%', '/* unchanged */'],
  ['200%', DOUBLE_TEXT_CSS],
]) {
  test(`has named 44 pt controls and no clipped text at ${textSize} on a small phone`, async ({
    page,
  }) => {
    // A grid sizes its cells only after its first layout.
    const expectNoDefects = (screenName) =>
      expect.poll(() => listDefects(page), screenName).toEqual([]);
    await openApp(page);
    await page.addStyleTag({ content: css });
    await expectNoDefects('Sky');

    await pickSearchResult(page, 'Jupiter');
    for (const sheetButton of [/^Jupiter/, /^Time:/, /^Place:/, /^Search/, /^What is that/]) {
      await tapButton(page, sheetButton);
      await expect(page.getByRole('button', { name: 'Close' })).toBeVisible();
      await expectNoDefects(sheetButton.source);
      await closeSheet(page);
    }
    for (const tabName of ['Tonight', 'Places', 'Settings']) {
      await openTab(page, tabName);
      await expect(page.getByRole('heading', { name: tabName, exact: true })).toBeVisible();
      await expectNoDefects(tabName);
    }
  });
}
