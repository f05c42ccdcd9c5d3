import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { SCREEN_SIZES } from '../../dev/screenSizes';
import { FLAT_MOUNT } from '../../dev/simulator/mount';
import { VehicleSimulator } from '../../dev/simulator/VehicleSimulator';
import { launchPreview, type Preview } from '../../scripts/browser/launchPreview';

let preview: Preview;

before(async () => {
  preview = await launchPreview();
});
after(() => preview.close());

/** Opens the preview as a fresh install. */
async function openPreview() {
  const page = await preview.browser.newPage({ viewport: { width: 1500, height: 1300 } });
  page.setDefaultTimeout(60_000);
  const requestUrls: string[] = [];
  const errors: string[] = [];
  page.on('request', request => requestUrls.push(request.url()));
  page.on('pageerror', error => errors.push(error.message));
  await page.goto(preview.url);
  const phone = page.frameLocator('iframe');
  await phone.getByText('Add your vehicle to begin').waitFor();
  return {
    page,
    phone,
    requestUrls,
    errors,
    tap: (name: string | RegExp) => phone.getByRole('button', { name, exact: true }).last().click(),
    waitForValue: (testId: string, text: string | RegExp) =>
      phone.getByTestId(testId).filter({ hasText: text }).waitFor(),
  };
}

test('a fresh install reaches a saved card with a preset, no typed number and no network', async () => {
  const { page, phone, tap, waitForValue, requestUrls, errors } = await openPreview();
  await tap('Add vehicle');
  await phone.getByRole('searchbox').fill('hilux');
  await tap(/^Toyota Hilux/);
  await tap('Save');
  await tap(/^Toyota Hilux/);
  await tap('Start drive');
  await tap('I understand');
  await tap('Yes, it’s level');
  await tap('Done');

  await page.getByLabel('Side slope').fill('30');
  // tan 30° / 0.85 = 67.9%
  await waitForValue('grip-value', '~68%');
  await tap('End');
  await tap('Save');
  await phone.getByRole('button', { name: 'Saved' }).waitFor();
  await page.reload();
  await tap('Cards');

  const image = phone.getByTestId('gallery-card').locator('img');
  const size = await image.evaluate(async (element: HTMLImageElement) => {
    await element.decode();
    return [element.naturalWidth, element.naturalHeight];
  });
  assert.deepEqual(size, [1080, 1350]);
  assert.deepEqual(
    requestUrls.filter(url => !url.startsWith(preview.url) && !url.startsWith('data:')),
    [],
  );
  assert.deepEqual(errors, []);
  await page.close();
});

test('dragging the mount dial snaps to 45°', async () => {
  const { page, phone, tap } = await openPreview();
  await page.getByRole('button', { name: 'Load sample vehicles and play a trail' }).click();
  await tap(/^Weekend rig/);
  await tap('Mount check');
  const { x, y, width } = await phone.getByRole('slider').boundingBox();
  const radius = width / 2;

  await page.mouse.move(x + radius, y + 0.1 * radius);
  await page.mouse.down();
  await page.mouse.move(x + 1.65 * radius, y + 0.37 * radius, { steps: 5 });
  await page.mouse.up();

  assert.equal(await phone.getByTestId('mount-yaw').innerText(), '45°');
  await page.close();
});

test('the demo button leads to a moving Live screen', async () => {
  const { page, phone, tap, waitForValue } = await openPreview();
  await page.getByRole('button', { name: 'Load sample vehicles and play a trail' }).click();
  await tap(/^Weekend rig/);
  await tap('Start drive');
  await tap('I understand');

  await waitForValue('roll-value', /~[12]\d°/);
  const dot = await phone.getByTestId('plot-dot').boundingBox();
  const plot = await phone.getByRole('img', { name: /^Plot/ }).boundingBox();
  assert.ok(Math.abs(dot.x + dot.width / 2 - (plot.x + plot.width / 2)) > 10);
  await page.close();
});

test('a recording CSV plays on Live', async () => {
  const { page, phone, tap, waitForValue } = await openPreview();
  const simulator = new VehicleSimulator();
  const rows = Array.from({ length: 1000 }, (_, index) => {
    // Equal leans to each side, so that the mean is level.
    const rollDeg = [0, 20, 0, -20, 0][Math.floor(index / 200)];
    const { t, ax, ay, az, gx, gy, gz } = simulator.step(20, { mount: FLAT_MOUNT, rollDeg });
    return [t, ax, ay, az, gx, gy, gz].join(',');
  });
  const buffer = Buffer.from(['t_ms,ax,ay,az,gx,gy,gz', ...rows].join('\n'));
  await page
    .getByLabel('Recording files')
    .setInputFiles({ name: 'slopes.csv', mimeType: 'text/csv', buffer });
  await tap(/^slopes/);
  await tap('Start drive');
  await tap('I understand');

  await waitForValue('roll-value', '~20°');
  assert.match(await phone.getByTestId('roll-tile').innerText(), /low/);
  await page.close();
});

test('~150% and End are unclipped at every screen size', async () => {
  const { page, phone, tap, waitForValue } = await openPreview();
  await page.getByRole('button', { name: 'Load sample vehicles and play a trail' }).click();
  await tap(/^Weekend rig/);
  await page.getByLabel('Side slope').fill('20');
  await phone.getByRole('radio', { name: 'Snow' }).click();
  await tap('Start drive');
  await tap('I understand');
  await page.getByLabel('Side slope').fill('30');
  await waitForValue('grip-value', '~150%');

  for (const { label } of Object.values(SCREEN_SIZES)) {
    await page.getByRole('button', { name: label, exact: true }).click();
    await page.waitForTimeout(300);
    for (const locator of [
      phone.getByTestId('grip-value'),
      phone.getByRole('button', { name: 'End' }),
    ]) {
      const isClipped = await locator.evaluate(element => {
        const { right, bottom } = element.getBoundingClientRect();
        return (
          element.scrollWidth > element.clientWidth ||
          right > window.innerWidth ||
          bottom > window.innerHeight
        );
      });
      assert.equal(isClipped, false, `${locator} is clipped at size ${label}`);
    }
  }
  await page.close();
});
