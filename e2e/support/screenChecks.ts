import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

export async function expectNoAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
  );
  expect(found).toEqual([]);
}

/** Text that leaves its box or the screen, is cut short, or has a word broken across two lines. */
export async function expectNoClippedText(page: Page) {
  const clipped = await page.evaluate(() => {
    const found: string[] = [];
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    for (let node = texts.nextNode(); node; node = texts.nextNode()) {
      const text = node.textContent ?? '';
      if (!node.parentElement?.checkVisibility()) continue;
      // E-mail addresses and codes have no better place to break than the line's end.
      for (const { 0: word, index } of text.matchAll(/[\p{L}\p{N}]+/gu)) {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const lines = new Set(Array.from(range.getClientRects(), ({ top }) => Math.round(top)));
        if (lines.size > 1 && !text.includes('@')) found.push(`broken: ${word}`);

        const { left, right, bottom, height } = range.getBoundingClientRect();
        let canScroll = false;
        for (let box: Element | null = node.parentElement; box; box = box.parentElement) {
          const { overflowY, position, display } = getComputedStyle(box);
          const edges = box.getBoundingClientRect();
          canScroll ||= overflowY === 'auto' || overflowY === 'scroll';
          const isCutBelow =
            !canScroll && overflowY === 'hidden' && bottom > edges.bottom + height / 4;
          const isOutside = left < edges.left - 1 || right > edges.right + 1;
          if (display !== 'contents' && (isCutBelow || isOutside)) found.push(`clipped: ${word}`);
          if (position === 'fixed') break;
        }
      }
    }
    return [...new Set(found)];
  });
  expect(clipped).toEqual([]);
}

/**
 * Checks the screen as it stands, in light and in dark. With SCREENSHOTS set to a folder, it also
 * saves a picture of each there.
 */
export function expectCleanScreen(page: Page, name: string) {
  return test.step(`the screen "${name}" is clean`, async () => {
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      const ground = colorScheme === 'dark' ? 'rgb(26, 26, 46)' : 'rgb(240, 247, 255)';
      await expect(page.locator('main').last()).toHaveCSS('background-color', ground);
      const folder = process.env.SCREENSHOTS;
      if (folder) await page.screenshot({ path: `${folder}/${name}-${colorScheme}.png` });
      await expectNoAxeViolations(page);
    }
    await expectNoClippedText(page);
  });
}
