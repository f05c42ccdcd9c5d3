import { screen } from '@testing-library/react-native';
import { THEME_COLORS } from '../../src/components/theme';
import { createFakeServices } from '../fakes/createFakeServices';
import { openVehicle, pressControl, readStoredState, renderApp } from '../support/renderApp';

describe('start-up', () => {
  async function launchWithFailingReads() {
    const { services } = await renderApp({ vehicles: [{}] });
    screen.unmount();
    services.keyValueStore.shouldFailReads = true;
    await renderApp({ services });
    return services;
  }

  test('a failed read does not look like a fresh install', async () => {
    await launchWithFailingReads();
    expect(screen.getByText('Could not open your data')).toBeVisible();
  });

  test('Try again loads the data once reads work', async () => {
    const services = await launchWithFailingReads();
    services.keyValueStore.shouldFailReads = false;
    await pressControl('Try again');
    expect(screen.getByText('Trail rig')).toBeVisible();
  });

  test('an unreadable record is reported beside the rest', async () => {
    const services = createFakeServices();
    services.keyValueStore.entries.set('v1/vehicle/broken', '{');
    await renderApp({ services, vehicles: [{}] });
    expect(screen.getByText('Could not read 1 saved item')).toBeVisible();
    expect(screen.getByText('Trail rig')).toBeVisible();
  });

  test('the splash screen is hidden after loading', async () => {
    const { services } = await renderApp();
    expect(services.splashScreen.hide).toHaveBeenCalledTimes(1);
  });
});

describe('Drive setup', () => {
  test('the limits follow the surface', async () => {
    await renderApp({ vehicles: [{}] });
    await openVehicle();
    await pressControl('Gravel', 'radio');
    // atan 0.60 = 31.0°, and atan 1 = 45°
    expect(screen.getByTestId('grip-limit')).toHaveTextContent('~31°');
    expect(screen.getByTestId('tip-limit')).toHaveTextContent('~45°');
  });

  test('a tall vehicle is told that tip comes first', async () => {
    await renderApp({ vehicles: [{ trackMm: 1400, cgHeightMm: 1000 }] });
    await openVehicle();
    expect(screen.getByText('Across a slope on dry tarmac, tip comes first.')).toBeVisible();
  });

  test('the wet toggle keeps its position across sand', async () => {
    await renderApp({ vehicles: [{}] });
    await openVehicle();
    await pressControl('Wet', 'switch');
    await pressControl('Sand', 'radio');
    await pressControl('Rock', 'radio');
    expect(screen.getByText(/on wet rock/)).toBeVisible();
  });
});

describe('Settings', () => {
  test('imperial units change the text and no stored value', async () => {
    const { services } = await renderApp({
      vehicles: [{ roofLoadKg: 85, roofLoadHeightMm: 2100 }],
    });
    const { vehicles } = await readStoredState(services);
    await pressControl('Settings');
    await pressControl('Imperial', 'radio');
    await pressControl('Back');
    expect(screen.getByText(/187 lb on the roof/)).toBeVisible();
    expect((await readStoredState(services)).vehicles).toEqual(vehicles);
  });

  test.each(['day', 'night'] as const)('the %s theme overrides the system', async theme => {
    await renderApp();
    await pressControl('Settings');
    await pressControl(new RegExp(theme, 'i'), 'radio');
    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
      color: THEME_COLORS[theme].text,
    });
  });

  test('a tone can be heard', async () => {
    const { services } = await renderApp();
    await pressControl('Settings');
    await pressControl(/^Tip above 95%/);
    expect(services.alertPlayer.playTone).toHaveBeenCalledWith('tipDanger');
  });

  test('About carries the attribution that the vehicle data requires', async () => {
    await renderApp();
    await pressControl('Settings');
    await pressControl(/^About Sidehill/);
    expect(
      screen.getByText(
        /Contains information licensed under the Open Government Licence – Canada\./,
      ),
    ).toBeVisible();
  });
});
