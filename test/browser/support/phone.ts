import { expect, type Page } from '@playwright/test';
import type { Credentials } from '@stockbed/domain';

const PERMISSION_SWITCHES = {
  camera: 'Allow the camera',
  gallery: 'Allow the gallery',
  notifications: 'Allow system banners',
  scanner: 'Allow the scanner',
};

/** The preview in one page, handled as a grower handles a phone. */
export function holdPhone(page: Page, owner: Credentials) {
  /** Screens further down the stack stay in the page, so these find only what shows. */
  const text = (words: string | RegExp) =>
    page
      .getByText(words, { exact: true })
      .and(page.locator(':visible:not([aria-hidden="true"] *)'));
  const field = (name: string | RegExp) => page.getByRole('textbox', { name, exact: true });
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const tab = (name: string) => page.getByRole('tab', { name });

  return {
    page,
    text,
    field,
    button,
    tap: (name: string | RegExp) => button(name).click(),
    openTab: (name: string) => tab(name).click(),
    banner: page.getByRole('region', { name: 'System notification' }),

    /** Resolves once the first sync has brought the nursery's data. */
    async signIn({ email, password } = owner) {
      if (page.url() === 'about:blank') await page.goto('/');
      await field('Email').fill(email);
      await field('Password').fill(password);
      await button('Sign in').click();
      await expect(page.getByRole('tablist')).toBeVisible();
      await expect(page.getByRole('progressbar')).toHaveCount(0);
    },

    /** Kills the app and opens it again. */
    restart: () => page.goto('/'),

    setAirplaneMode: (isOn: boolean) =>
      page.getByRole('switch', { name: 'Airplane mode' }).setChecked(isOn),

    async deny(permission: keyof typeof PERMISSION_SWITCHES) {
      const menu = page.locator('#controls summary');
      await menu.click();
      await page.getByRole('switch', { name: PERMISSION_SWITCHES[permission] }).uncheck();
      await menu.click();
    },

    async scan(code: string) {
      const scanner = field(/^Type or paste a code/);
      await scanner.fill(code);
      await scanner.press('Enter');
    },

    /** Answers the camera, gallery or file picker that `open` brings up. */
    async pickFile(open: () => Promise<void>, file: Parameters<Page['setInputFiles']>[1]) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), open()]);
      await chooser.setFiles(file);
    },

    async countStoredThumbnails() {
      return page.evaluate(async () => {
        const resultOf = <Result>(request: IDBRequest<Result>) =>
          new Promise<Result>((resolve) => (request.onsuccess = () => resolve(request.result)));
        const folder = await resultOf(indexedDB.open('preview.thumbnails'));
        return resultOf(folder.transaction('files').objectStore('files').count());
      });
    },

    /** How many times `job` pressed the screen. Typing does not count. */
    async countTaps(job: () => Promise<unknown>) {
      const counter = await page.evaluateHandle(() => {
        const seen = { taps: 0 };
        addEventListener('pointerdown', () => seen.taps++, { capture: true });
        return seen;
      });
      await job();
      return counter.evaluate(({ taps }) => taps);
    },
  };
}

export type Phone = ReturnType<typeof holdPhone>;
