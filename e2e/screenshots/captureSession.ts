import { expect, test, type Page } from '@playwright/test';
import { createInstance } from 'i18next';

import type { Condition } from '../../dev/fakes/fakeDevice';
import { loadCatalog } from '../../src/i18n/catalogs';
import { launchApp, toggleCondition } from '../support/app';

const PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

const VARIANTS = [
  { name: 'light', ...PHONE, colorScheme: 'light', language: 'en', locale: 'en-US' },
  { name: 'dark', ...PHONE, colorScheme: 'dark', language: 'en', locale: 'en-US' },
  { name: 'small-de', ...SMALL_PHONE, colorScheme: 'light', language: 'de', locale: 'de-DE' },
  { name: 'small-ja', ...SMALL_PHONE, colorScheme: 'light', language: 'ja', locale: 'ja-JP' },
  { name: 'ko', ...PHONE, colorScheme: 'light', language: 'ko', locale: 'ko-KR' },
] as const;

const ANIMATION_DURATION_MS = 700;

/** Printed by Chromium's software GPU and by the sheet library's browser build. */
const THIRD_PARTY_MESSAGE = /GL Driver Message|scrollable (ref|node)/;

function createSession(page: Page, variant: (typeof VARIANTS)[number], scenarioName: string) {
  const i18next = createInstance();
  i18next.init({
    lng: variant.language,
    resources: { [variant.language]: { translation: loadCatalog(variant.language) } },
  });
  const t = (key: string, values = {}): string => i18next.t(key, values);
  let captureCount = 0;

  /** Taps the topmost control whose name starts with `name`. */
  async function tapLabel(name: string, role: Parameters<Page['getByRole']>[0] = 'button') {
    const pattern = new RegExp(`^${name.replace(/[$()*+.?[\]]/g, '\\$&')}($|,| ·)`);
    await page.getByRole(role, { name: pattern }).last().tap();
    await page.waitForTimeout(ANIMATION_DURATION_MS);
  }

  const tapControl = (key: string, role?: Parameters<typeof tapLabel>[1]) => tapLabel(t(key), role);

  async function pickSamples(...titles: string[]) {
    await tapControl('photoSource.library');
    for (const title of titles) await tapLabel(title);
    if (await page.getByTestId('dev-panel').isVisible()) await tapLabel('Add');
  }

  return {
    page,
    t,
    tapControl,
    tapLabel,
    pickSamples,
    toggleCondition: (condition: Condition) => toggleCondition(page, condition),
    fillField: (key: string, text: string) =>
      page.getByLabel(t(key), { exact: true }).last().fill(text),
    async startMeetingCard(sampleTitle = 'Station gate') {
      await tapControl('home.newMeetingCard');
      await pickSamples(sampleTitle);
      await expect(page.getByTestId('editor-canvas')).toBeVisible();
    },
    async captureScreenshot(stateName: string) {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      captureCount += 1;
      const number = String(captureCount).padStart(2, '0');
      await page.screenshot({
        path: `artifacts/screens/${variant.name}/${scenarioName}-${number}-${stateName}.png`,
        style: '[data-testid="dev-tab"], .__expo_fast_refresh { display: none !important }',
      });
    },
  };
}

export type CaptureSession = ReturnType<typeof createSession>;

/** Runs `scenario` in each variant, from a fresh install. A console error or warning fails it. */
export function defineScenario(name: string, scenario: (session: CaptureSession) => Promise<void>) {
  for (const variant of VARIANTS) {
    test.describe(variant.name, () => {
      const { viewport, colorScheme, locale, insets } = variant;
      test.use({ viewport, colorScheme, locale, deviceScaleFactor: 2 });

      test(name, async ({ page, context }) => {
        const problems: string[] = [];
        page.on('pageerror', (error) => problems.push(error.message));
        page.on('console', (message) => {
          const isProblem = ['error', 'warning'].includes(message.type());
          if (isProblem && !THIRD_PARTY_MESSAGE.test(message.text())) problems.push(message.text());
        });
        await context.grantPermissions(['clipboard-read', 'clipboard-write']);
        const devTools = await context.newCDPSession(page);
        await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
        await launchApp(page);

        await scenario(createSession(page, variant, name));

        expect(problems).toEqual([]);
      });
    });
  }
}
