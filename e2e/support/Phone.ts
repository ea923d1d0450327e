import { DEV_PAIRING_CODE } from '../../dev/devPairingCode';

const ACTION_TIMEOUT_MS = 20_000;
const TOUCH_STEP_COUNT = 12;
const PORTRAIT_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const LANDSCAPE_INSETS = { top: 0, bottom: 21, left: 47, right: 47 };
const TAPPABLE_ROLES = [
  'button',
  'tab',
  'radio',
  'checkbox',
  'switch',
  'link',
  'combobox',
  'menuitem',
  'option',
];

/** The app in Chromium at phone size, driven by what a user sees. */
export class Phone {
  /** `contextOptions` are Playwright's: viewport, colorScheme, locale, timezoneId and so on. */
  static async open(browser, contextOptions = {}) {
    const context = await browser.newContext({
      viewport: { width: 390, height: 844 },
      hasTouch: true,
      isMobile: true,
      locale: 'en-GB',
      ...contextOptions,
    });
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    const page = await context.newPage();
    const phone = new Phone(page, await context.newCDPSession(page));
    await phone.resize(page.viewportSize());
    await page.goto(process.env.E2E_APP_URL, { timeout: 0 });
    await phone.waitForText('Connections');
    return phone;
  }

  constructor(page, devtools) {
    this.page = page;
    this.devtools = devtools;
    this.pageErrors = [];
    page.on('pageerror', (error) => this.pageErrors.push(error));
  }

  async resize(size) {
    await this.page.setViewportSize(size);
    const insets = size.width > size.height ? LANDSCAPE_INSETS : PORTRAIT_INSETS;
    await this.devtools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  }

  /** A string matches a whole name or text; use a RegExp for part of one. */
  getTappable(name) {
    const locators = TAPPABLE_ROLES.map((role) => this.page.getByRole(role, { name, exact: true }));
    return locators
      .reduce((union, locator) => union.or(locator))
      .filter({ visible: true })
      .last();
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getInput(label) {
    return this.page
      .getByLabel(label, { exact: true })
      .and(this.page.locator('input, textarea'))
      .filter({ visible: true })
      .last();
  }

  tap(name) {
    return this.getTappable(name).click();
  }

  tapText(text) {
    return this.getText(text).last().click();
  }

  fill(label, value) {
    return this.getInput(label).fill(value);
  }

  waitForText(text) {
    return this.getText(text).first().waitFor();
  }

  /** Drags a finger through points given as fractions of the element's box. */
  async drag(locator, fractions) {
    const box = await locator.boundingBox();
    const points = fractions.map(([x, y]) => ({
      x: box.x + x * box.width,
      y: box.y + y * box.height,
    }));
    const sendTouch = (type, touchPoints) =>
      this.devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
    await sendTouch('touchStart', [points[0]]);
    for (const [index, end] of points.slice(1).entries()) {
      const start = points[index];
      for (let step = 1; step <= TOUCH_STEP_COUNT; step += 1) {
        const interpolate = (axis) =>
          start[axis] + ((end[axis] - start[axis]) * step) / TOUCH_STEP_COUNT;
        await sendTouch('touchMove', [{ x: interpolate('x'), y: interpolate('y') }]);
      }
    }
    await sendTouch('touchEnd', []);
  }

  /** Runs `action(device, argument)` in the page, with the services of the browser preview. */
  async controlDevice(action, argument) {
    const device = await this.page.evaluateHandle('rowpadDevice');
    return device.evaluate(action, argument);
  }

  async scan(text, symbology) {
    await this.page.waitForFunction('rowpadDevice.camera.isRunning()');
    await this.controlDevice(({ camera }, barcode) => camera.scan(...barcode), [text, symbology]);
  }

  setAirplaneMode(isOn) {
    return this.page.context().setOffline(isOn);
  }

  /** Kills the app and starts it again on the same storage. */
  restart() {
    return this.page.reload();
  }

  async submitPairing(address, code = DEV_PAIRING_CODE, user = 'Dana Reyes') {
    await this.tap('Add connection');
    await this.fill('Connector address', address);
    await this.fill('Your name', user);
    await this.fill('Pairing code', code);
    await this.tap('Pair');
  }

  /** Pairs, and waits for the Forms tab without the toast that covers its header. */
  async pair(address, user) {
    await this.submitPairing(address, DEV_PAIRING_CODE, user);
    await this.page.getByRole('tab', { name: /^Forms/ }).waitFor();
    const toast = this.page.getByRole('alert').filter({ hasText: 'Paired with' });
    await toast.waitFor({ state: 'hidden' });
  }

  /** From the Forms tab. */
  async openRecord(formName, recordTitle) {
    await this.tapText(formName);
    await this.tapText(recordTitle);
    await this.getTappable('More actions').waitFor();
  }

  async chooseOption(label, optionText) {
    await this.tap(label);
    await this.fill('Search', optionText);
    await this.tap(optionText);
  }

  close() {
    return this.page.context().close();
  }
}
