import { join } from 'node:path';
import type { Page } from 'playwright-core';
import type { DeviceState } from '../../dev/deviceState';
import type {} from '../../dev/SimulatedDevice';
import type { Preview } from '../browser/launchPreview';
import { createVariantSetter, VARIANTS, type Variant, type VariantName } from './variants';

const START_TIME = new Date('2027-01-09T10:20:00Z').getTime();
const SETTLE_STEP_COUNT = 4;
const SETTLE_STEP_MS = 25;

export interface CaptureOptions {
  outputDirectory: string;
  variantNames: VariantName[];
}

/** Operates the app on a paused clock, so that a passing state holds still for every variant. */
export class PhoneDriver {
  private setVariant!: (variant: Variant) => Promise<void>;

  private constructor(
    readonly page: Page,
    private readonly options: CaptureOptions,
  ) {}

  static async launch(preview: Preview, options: CaptureOptions): Promise<PhoneDriver> {
    const page = await preview.browser.newPage({
      deviceScaleFactor: 2,
      locale: 'en-GB',
      timezoneId: 'UTC',
    });
    const driver = new PhoneDriver(page, options);
    await page.clock.install({ time: START_TIME });
    await page.goto(`${preview.url}phone.html`);
    await page.getByText('Add your vehicle to begin').waitFor();
    await page.clock.pauseAt(START_TIME + 600_000);
    driver.setVariant = await createVariantSetter(page, () => driver.settle());
    await driver.setVariant(VARIANTS.night);
    return driver;
  }

  /** Lets layout and storage finish, while advancing the clock by only a few milliseconds. */
  async settle(): Promise<void> {
    for (let step = 0; step < SETTLE_STEP_COUNT; step += 1) {
      await this.page.waitForTimeout(SETTLE_STEP_MS);
      await this.page.clock.runFor(1);
    }
  }

  async advanceTime(durationMs: number): Promise<void> {
    await this.page.clock.runFor(durationMs);
    await this.settle();
  }

  async press(
    name: string | RegExp,
    role: 'button' | 'radio' | 'switch' = 'button',
  ): Promise<void> {
    await this.page.getByRole(role, { name, exact: true }).last().click();
    await this.advanceTime(60);
  }

  async fill(
    label: string,
    text: string,
    role: 'textbox' | 'searchbox' = 'textbox',
  ): Promise<void> {
    const field = this.page.getByRole(role, { name: label, exact: true });
    await field.fill(text);
    await field.evaluate(element => element.scrollIntoView({ block: 'center' }));
    await this.advanceTime(60);
  }

  /** Sets simulator controls, then lets `durationMs` pass. */
  async simulate(changes: Partial<DeviceState>, durationMs = 0): Promise<void> {
    await this.page.evaluate(state => window.simulatedDevice?.store.setState(state), changes);
    await this.advanceTime(durationMs);
  }

  async loadSampleVehicles(): Promise<void> {
    await this.page.evaluate(() => window.simulatedDevice?.loadSampleVehicles());
    await this.advanceTime(100);
  }

  async relaunch(): Promise<void> {
    await this.page.evaluate(() => window.simulatedDevice?.relaunchWith(async () => {}));
    await this.advanceTime(100);
  }

  async capture(name: string): Promise<void> {
    for (const variantName of this.options.variantNames) {
      await this.setVariant(VARIANTS[variantName]);
      await this.page.screenshot({
        path: join(this.options.outputDirectory, variantName, `${name}.png`),
        animations: 'disabled',
      });
    }
    await this.setVariant(VARIANTS.night);
  }
}
