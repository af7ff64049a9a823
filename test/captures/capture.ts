import { test as base } from '../e2e/preview-driver';

const IDLE_MS = 700;
const SAFE_AREA_INSETS_BY_WIDTH = { 360: { top: 24 }, 390: { top: 47, bottom: 34 }, 1024: { top: 24, bottom: 20 } };

export const LONG_NAME = 'Marketing site and partner portal icons for the spring sales';

/** Thumbnails render one after another, so a capture waits until the page has stopped changing. */
function waitUntilIdle(page) {
  return page.evaluate(
    (idleMs) =>
      new Promise((resolve) => {
        let timer = setTimeout(resolve, idleMs);
        new MutationObserver(() => {
          clearTimeout(timer);
          timer = setTimeout(resolve, idleMs);
        }).observe(document.body, { subtree: true, childList: true, attributes: true });
      }),
    IDLE_MS,
  );
}

export const test = base.extend({
  capture: async ({ page }, runTest, { project }) => {
    const insets = SAFE_AREA_INSETS_BY_WIDTH[page.viewportSize().width];
    await (await page.context().newCDPSession(page)).send('Emulation.setSafeAreaInsetsOverride', { insets });
    await runTest(async (name) => {
      await waitUntilIdle(page);
      await page.screenshot({ path: `captures/${project.name.replace('capture-', '')}/${name}.png` });
    });
  },
  scrollTo: async ({ app }, runTest) => {
    await runTest((name, role) =>
      app.getControl(name, role).evaluate((element) => {
        let scrollView = element;
        while (getComputedStyle(scrollView).overflowY !== 'auto') scrollView = scrollView.parentElement;
        scrollView.scrollTop += element.getBoundingClientRect().top - scrollView.getBoundingClientRect().top - 15;
      }),
    );
  },
});
