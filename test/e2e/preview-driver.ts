import { test as base, expect } from '@playwright/test';

/** Drives the browser preview by roles and labels. */
class PreviewDriver {
  constructor(page) {
    this.page = page;
  }

  getControl(name, role = 'button') {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  async open(fault = '') {
    await this.page.goto(`/?fault=${fault}`);
  }

  async press(name, role) {
    await this.getControl(name, role).click();
  }

  async fill(label, text) {
    await this.getControl(label, 'textbox').fill(text);
  }

  async waitForImport() {
    await expect(this.page.getByRole('progressbar', { name: /^Importing/ })).toHaveCount(0);
  }

  async pickFiles(files, name = 'Files', role = 'button') {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.press(name, role)]);
    await chooser.setFiles(files);
    await this.waitForImport();
  }

  async openKitWithSample(kitTitle) {
    await this.press(kitTitle);
    await this.press('Try a sample');
    await expect(this.getControl('Export')).toBeEnabled();
  }

  async toggleTemplates(names, sheetTitle = 'Choose templates') {
    await this.press(sheetTitle);
    for (const name of names) await this.press(name, 'checkbox');
    await this.press('Close');
  }

  async startExport() {
    await this.press('Export');
    await this.press(/^Export \d+ files?$/);
  }

  async downloadZip() {
    await expect(this.getControl('Share zip')).toBeVisible({ timeout: 200_000 });
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.press('Share zip')]);
    return download;
  }
}

/** Every test fails on a request that leaves the preview's origin, and on an uncaught error. */
export const test = base.extend({
  app: async ({ page, baseURL }, runTest) => {
    const faults = [];
    page.on('pageerror', (error) => faults.push(`Uncaught error: ${error.message}`));
    await page.route(
      (url) => url.origin !== baseURL,
      (route) => {
        faults.push(`External request: ${route.request().url()}`);
        return route.abort();
      },
    );

    await runTest(new PreviewDriver(page));

    expect(faults).toEqual([]);
  },
});
