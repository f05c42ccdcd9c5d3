import { DASHBOARD_MOUNT, PARKED_LEVEL } from '../../dev/deviceState';
import type { PhoneDriver } from './PhoneDriver';

const LONG_NAME = 'Grandad’s Überlandwohnmobil 🚙 WWWW MMMM';

async function startDrive(phone: PhoneDriver, vehicleName: RegExp): Promise<void> {
  await phone.loadSampleVehicles();
  await phone.press(vehicleName);
  await phone.press('Start drive');
  await phone.press('I understand');
}

async function selectSurface(phone: PhoneDriver, surface: string): Promise<void> {
  await phone.press(/^Surface:/);
  await phone.press(surface, 'radio');
}

async function captureFirstLaunch(phone: PhoneDriver): Promise<void> {
  await phone.capture('vehicles-empty');
  await phone.press('Cards');
  await phone.capture('gallery-empty');
  await phone.press('Back');
  await phone.press('Settings');
  await phone.capture('settings');
  await phone.press(/^About Sidehill/);
  await phone.capture('about');
  await phone.simulate({ storage: 'readsFail' });
  await phone.relaunch();
  await phone.capture('load-failed');
}

async function captureVehicles(phone: PhoneDriver): Promise<void> {
  await phone.loadSampleVehicles();
  await phone.capture('vehicles');
  await phone.press('Options for Weekend rig');
  await phone.capture('vehicle-menu');
  await phone.press('Delete vehicle');
  await phone.capture('vehicle-delete');
  await phone.press('Cancel');
  await phone.press(/^Weekend rig/);
  await phone.capture('drive-setup');
  await phone.press(/^Roof load today/);
  await phone.capture('roof-load');
  await phone.press('Close');
  await phone.simulate({ storage: 'writesFail' });
  await phone.press('Snow', 'radio');
  await phone.capture('drive-setup-save-failed');
  await phone.simulate({ storage: 'working' });
  await phone.page.evaluate(
    name =>
      window.simulatedDevice?.relaunchWith(async app => {
        await app.updateVehicle(app.vehicles[0]?.id ?? '', { name });
        await window.simulatedDevice?.services.keyValueStore.setMany({ 'v9/vehicle/future': '{}' });
      }),
    LONG_NAME,
  );
  await phone.advanceTime(100);
  await phone.capture('vehicles-unreadable-long-name');
}

async function captureEditor(phone: PhoneDriver): Promise<void> {
  await phone.press('Add vehicle');
  await phone.capture('presets');
  await phone.fill('Search vehicles', 'unimog', 'searchbox');
  await phone.capture('presets-no-match');
  await phone.press(/Enter my own/);
  await phone.fill('Track width', '500');
  await phone.press('Save');
  await phone.capture('editor-errors');
  await phone.press('Back');
  await phone.capture('editor-unsaved');
  await phone.press('Discard');
  await phone.fill('Search vehicles', '4 runner', 'searchbox');
  await phone.press(/^Toyota 4Runner 2022/);
  await phone.fill('Roof load', '85');
  await phone.capture('editor-roof-load');
  await phone.fill('Name', 'Weekend rig');
  await phone.page.getByRole('textbox', { name: 'Name' }).blur();
  await phone.capture('editor');
  await phone.press(/^Tyres: /);
  await phone.capture('editor-tyres');
  await phone.press(/^Mud-terrain/, 'radio');
  await phone.press(/know the centre of gravity/);
  await phone.capture('editor-estimate');
  await phone.press('Close');
  await phone.fill('Centre of gravity height', '1780');
  await phone.press('Save');
  await phone.capture('editor-plausibility');
}

async function captureCalibration(phone: PhoneDriver): Promise<void> {
  await phone.loadSampleVehicles();
  await phone.press(/^Daily/);
  await phone.press('Past drives');
  await phone.capture('history-empty');
  await phone.press('Back');
  await phone.press('Start drive');
  await phone.capture('disclaimer');
  await phone.press('I understand');
  await phone.capture('level-ground');
  await phone.simulate({ mount: { ...DASHBOARD_MOUNT, yawDeg: 30 } });
  await phone.press('Yes, it’s level');
  await phone.advanceTime(1200);
  await phone.capture('calibration');
  await phone.simulate({ isShaking: true }, 7000);
  await phone.capture('calibration-retry');
  await phone.simulate({ isShaking: false }, 4000);
  await phone.press('Find forward');
  await phone.advanceTime(2500);
  await phone.capture('find-forward');
  await phone.simulate({ lateralG: 0.2, longitudinalG: 0.15 }, 5000);
  await phone.capture('find-forward-refused');
  await phone.simulate(PARKED_LEVEL, 3000);
  await phone.press('Try again');
  await phone.advanceTime(2500);
  await phone.simulate({ program: 'pullAway' }, 16_000);
  await phone.capture('find-forward-found');
  await phone.press('OK');
  await phone.capture('mount-check');
  await phone.simulate({ program: 'manual', rollDeg: 6, pitchDeg: -3 }, 3000);
  await phone.capture('mount-check-off-level');
  await phone.simulate({ sensors: 'missing' }, 200);
  await phone.capture('sensors-unavailable');
}

async function captureLive(phone: PhoneDriver): Promise<void> {
  await startDrive(phone, /^Weekend rig/);
  await phone.advanceTime(2000);
  await phone.capture('live-level');
  await phone.simulate({ rollDeg: 6, pitchDeg: 12 }, 8000);
  await phone.simulate({ rollDeg: 21, pitchDeg: 9 }, 460);
  await phone.capture('live');
  await phone.press(/^Surface:/);
  await phone.capture('live-surface');
  await phone.press('Wet', 'switch');
  await phone.press('Mud', 'radio');
  await phone.simulate({ rollDeg: -22, pitchDeg: -9 }, 1300);
  await phone.capture('live-grip-danger');
  await selectSurface(phone, 'Tarmac');
  await phone.simulate({ rollDeg: 38, pitchDeg: 0 }, 3000);
  await phone.capture('live-tip-close');
  await phone.simulate({ rollDeg: 14, pitchDeg: 4 }, 3000);
  await phone.simulate({ sensors: 'stalled' }, 800);
  await phone.capture('live-settling');
  await phone.advanceTime(3000);
  await phone.capture('live-no-reading');
  await phone.simulate({ sensors: 'running', isForeground: false }, 72_000);
  await phone.capture('live-paused');
  await phone.simulate({ isForeground: true }, 1500);
  await phone.capture('live-resumed');
  await phone.simulate({ isPickedUp: true }, 6000);
  await phone.capture('live-phone-moved');
  await phone.simulate({ isPickedUp: false, storage: 'writesFail' }, 7000);
  await phone.capture('live-save-failed');
  await phone.press('End');
  await phone.capture('summary-save-failed');
}

async function captureTipAndYaw(phone: PhoneDriver): Promise<void> {
  await startDrive(phone, /^Camper/);
  await phone.simulate({ rollDeg: 17, pitchDeg: -4 }, 4000);
  await phone.simulate({ rollDeg: 31, pitchDeg: 3 }, 500);
  await phone.capture('live-tip-warning');
  await phone.simulate(PARKED_LEVEL, 4000);
  await phone.page.reload();
  await phone.page.getByText('Your last drive was interrupted').waitFor();
  await phone.advanceTime(100);
  await phone.capture('vehicles-interrupted');
  await phone.press('Settings');
  await phone.press('Sound', 'switch');
  await phone.press('Back');
  await phone.simulate({ mount: { ...DASHBOARD_MOUNT, yawDeg: 60 } });
  await phone.press(/^Camper/);
  await phone.press('Start drive');
  await phone.advanceTime(2000);
  for (let turnIndex = 0; turnIndex < 12; turnIndex += 1) {
    await phone.simulate({ lateralG: turnIndex % 2 === 0 ? 0.25 : -0.25 }, 4000);
    await phone.simulate({ lateralG: 0 }, 2000);
  }
  await phone.capture('live-dial-off-muted');
  await phone.press(/^Dial is off/);
  await phone.capture('live-dial-fix');
}

async function captureHistory(phone: PhoneDriver): Promise<void> {
  const { page } = phone;
  await phone.loadSampleVehicles();
  await phone.press('Options for Weekend rig');
  await phone.press('Past drives');
  await phone.capture('history');
  await phone.press(/no moments/);
  await phone.capture('summary-quiet');
  await phone.press('Done');
  await phone.press(/42:18/);
  await phone.capture('summary');
  for (const card of (await page.getByTestId('moment-card').all()).reverse()) {
    await card.click();
    await page.waitForTimeout(600);
    await phone.advanceTime(300);
    await phone.press('Save');
    while (!(await page.getByRole('button', { name: 'Saved' }).isVisible())) {
      await phone.advanceTime(100);
    }
  }
  await phone.press('Discard drive');
  await phone.capture('summary-discard');
  await phone.relaunch();
  await phone.press('Cards');
  await phone.capture('gallery');
  await page.getByTestId('gallery-card').first().click();
  await phone.advanceTime(100);
  await phone.capture('card');
  await page.evaluate(() =>
    window.simulatedDevice?.relaunchWith(async app =>
      window.simulatedDevice?.services.cardImageStore.remove(app.cards[0]?.imageUri ?? ''),
    ),
  );
  await phone.press('Cards');
  await phone.capture('gallery-missing');
  await phone.press(/image missing/);
  await phone.capture('card-missing');
}

/** Each starts from a fresh install. */
export const SCENARIOS = {
  firstLaunch: captureFirstLaunch,
  vehicles: captureVehicles,
  editor: captureEditor,
  calibration: captureCalibration,
  live: captureLive,
  tipAndYaw: captureTipAndYaw,
  history: captureHistory,
};
