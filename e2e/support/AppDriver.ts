import { createI18n } from '@/locales/createI18n';

const START_TIME = '2027-01-09T12:00:00+09:00';
const TAP_INTERVAL_MS = 420;
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

/** Operates the preview by touch. Names are the visible labels, in `language`. */
export async function createAppDriver(page, language) {
  const { t } = createI18n(language);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  await page.clock.install({ time: new Date(START_TIME) });

  /** A row's label joins its texts, so `name` also matches its first part. The last match is the topmost. */
  function findControl(name, role = 'button') {
    const pattern =
      name instanceof RegExp ? name : new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}($|, |、)`);
    return page.getByRole(role, { name: pattern }).last();
  }

  const findField = (label) => page.getByRole('textbox', { name: label, exact: true });

  let lastTapTime = 0;
  /** Waits first, because the app ignores the second tap of a double tap. */
  async function tapLocator(locator) {
    await page.waitForTimeout(Math.max(0, lastTapTime + TAP_INTERVAL_MS - Date.now()));
    await locator.tap();
    lastTapTime = Date.now();
  }

  const tapControl = (name, role = 'button') => tapLocator(findControl(name, role));
  const sendTouch = (type, touchPoints) => devTools.send('Input.dispatchTouchEvent', { type, touchPoints });

  async function startTouch(locator) {
    await locator.scrollIntoViewIfNeeded();
    const box = await locator.boundingBox();
    const point = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
    await sendTouch('touchStart', [point]);
    return point;
  }

  const endTouch = () => sendTouch('touchEnd', []);

  return {
    t,
    findControl,
    findField,
    tapControl,
    tapLocator,
    startTouch,
    endTouch,
    findText: (text) => page.getByText(text).filter({ visible: true }).last(),
    openTab: (routeName) => tapControl(t(`tabs.${routeName}`), 'tab'),
    goBack: () => tapControl(t('common.back')),
    saveForm: () => tapControl(t('common.save')),

    rateTheme: (text, rating) =>
      tapLocator(
        page
          .getByRole('radiogroup', { name: text })
          .getByRole('radio', { name: t(`rating.${rating}`), exact: true }),
      ),

    async launchApp(options = {}) {
      await page.goto(`/?${new URLSearchParams(options)}`);
      await findControl(t('suburi.quickTitle')).waitFor({ timeout: 60_000 });
    },

    async closeOverlay(buttonName = t('common.close')) {
      const overlay = await page.getByRole('dialog').last().elementHandle();
      await tapControl(buttonName);
      await overlay.waitForElementState('hidden');
    },

    /** Opens the picker of the control `name` and enters `value`, an ISO date or time. */
    async pickDateTime(name, value) {
      await tapControl(name);
      await page.locator('input[type=date], input[type=time]').fill(value);
      await this.closeOverlay(t('common.done'));
    },

    async swipeLeft(locator) {
      const { x, y } = await startTouch(locator);
      for (let offset = 10; offset <= 120; offset += 10) await sendTouch('touchMove', [{ x: x - offset, y }]);
      await endTouch();
    },

    async chooseRestoreFile(content) {
      const fileChooser = page.waitForEvent('filechooser');
      await tapControl(t('backup.restore'));
      await (
        await fileChooser
      ).setFiles({ name: 'log.txt', mimeType: 'text/plain', buffer: Buffer.from(content) });
    },
  };
}
