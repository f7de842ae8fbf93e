import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';

export { signIn } from '../../dev/logins/signIn';
export { expect };

/** Fails a test whose page throws. */
export const test = base.extend({
  context: async ({ context }, run) => {
    const errors: string[] = [];
    context.on('weberror', (error) => errors.push(error.error().stack ?? error.error().message));
    // Run against `npm run dev`, a saved file must not reload the page under the test.
    await context.routeWebSocket(/\/(hot|message)$/, () => {});
    await run(context);
    expect(errors).toEqual([]);
  },
});

/** Screens under the top one stay in the page, hidden, and `getByText` would find their text too. */
export function shown(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

function smallTargets(controls: Element[]) {
  return controls
    .filter((control) => !control.closest('[aria-hidden="true"]'))
    .map((control) => ({
      name: control.ariaLabel ?? control.textContent,
      box: control.getBoundingClientRect(),
    }))
    .filter(({ box }) => Math.min(box.width, box.height) < 43.5)
    .map(({ name, box }) => `${name}: ${box.width} × ${box.height}`);
}

/** Nothing that axe calls serious, and no control under 44 px. It waits out fades, which distort contrast. */
export async function expectAccessible(page: Page) {
  const controls = page.locator(
    'a, button, input, textarea, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab]',
  );
  await expect(async () => {
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ iframes: false, resultTypes: ['violations'] })
      .analyze();
    const serious = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 300)}`));
    expect(serious).toEqual([]);
    expect(await controls.filter({ visible: true }).evaluateAll(smallTargets)).toEqual([]);
  }).toPass({ timeout: 20_000 });
}
