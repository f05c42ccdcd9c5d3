import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, TextInput, View } from 'react-native';
import {
  advanceTime,
  openVehicle,
  pressControl,
  readStoredState,
  renderApp,
  setWindowSize,
  typeText,
} from '../support/renderApp';

async function openEditor(changes = {}, units: 'metric' | 'imperial' = 'metric') {
  const { services } = await renderApp({ vehicles: [changes], settings: { units } });
  await openVehicle();
  await pressControl('Edit vehicle');
  return { services, readVehicle: async () => (await readStoredState(services)).vehicles[0] };
}

function queryHeading(name: string) {
  return screen.queryByRole('heading', { name });
}

afterEach(() => jest.clearAllMocks());

describe('saving', () => {
  test('a vehicle typed from scratch is stored', async () => {
    const { services } = await renderApp();
    await pressControl('Add vehicle');
    await pressControl(/Enter my own/);
    await typeText('Name', ' Нива 🛻 ');
    await typeText('Track width', '1,430');
    await typeText('Wheelbase', '2 200');
    await typeText('Kerb mass', '1.285');
    await typeText('Centre of gravity height', '660');
    await pressControl('Pickup', 'radio');
    await pressControl('Save');
    expect((await readStoredState(services)).vehicles).toMatchObject([
      {
        name: 'Нива 🛻',
        bodyType: 'pickup',
        trackMm: 1430,
        wheelbaseMm: 2200,
        massKg: 1285,
        cgHeightMm: 660,
        cgHeightSource: 'entered',
        cgRearPct: 50,
      },
    ]);
  });

  test('an edit in imperial units changes no other stored value', async () => {
    const { readVehicle } = await openEditor({ mountYawDeg: 30 }, 'imperial');
    const original = await readVehicle();
    await typeText('Lift', '2,5');
    await pressControl('Save');
    expect(await readVehicle()).toEqual({
      ...original,
      liftMm: 63.5,
      updatedAt: expect.any(Number),
    });
  });

  test('a saved edit returns to Vehicles without a question', async () => {
    await openEditor();
    await typeText('Name', 'Daily');
    await pressControl('Save');
    expect(queryHeading('Vehicles')).toBeOnTheScreen();
    expect(screen.getByText('Daily')).toBeOnTheScreen();
  });

  test('a failed save is shown and can be repeated with the same text', async () => {
    const { services, readVehicle } = await openEditor();
    await typeText('Lift', '75');
    services.keyValueStore.shouldFailWrites = true;
    await pressControl('Save');
    await advanceTime(1000);
    expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
    services.keyValueStore.shouldFailWrites = false;
    await pressControl('Save');
    expect(await readVehicle()).toMatchObject({ liftMm: 75 });
  });

  test('a short window keeps the typed text and can save it', async () => {
    const { readVehicle } = await openEditor();
    await typeText('Lift', '75');
    setWindowSize(844, 390);
    await pressControl('Save');
    expect(await readVehicle()).toMatchObject({ liftMm: 75 });
  });
});

describe('validation', () => {
  test('an invalid value is reported on save, not while typing', async () => {
    const { readVehicle } = await openEditor();
    await typeText('Track width', '500');
    expect(screen.queryByText(/must be/)).toBeNull();
    await pressControl('Save');
    expect(screen.getByText('Track width must be between 1000 and 2500 mm.')).toBeOnTheScreen();
    expect(await readVehicle()).toMatchObject({ trackMm: 1600 });
  });

  test('the first invalid field is scrolled into view', async () => {
    await openEditor();
    const fieldY = 500;
    jest
      .mocked(View.prototype.measureLayout)
      .mockImplementationOnce((_ancestor, onSuccess) => onSuccess(0, fieldY, 160, 100));
    await typeText('Roof load', '900');
    await pressControl('Save');
    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: fieldY - 8, animated: true });
  });

  test('removing the roof load clears the error of its height', async () => {
    await openEditor();
    await typeText('Roof load', '80');
    await pressControl('Save');
    expect(screen.getByText(/Roof load height must be/)).toBeOnTheScreen();
    await typeText('Roof load', '');
    expect(screen.queryByText(/Roof load height must be/)).toBeNull();
  });

  test('an implausible CG height is not stored when the driver chooses to change it', async () => {
    const { readVehicle } = await openEditor();
    await typeText('Centre of gravity height', '300');
    await pressControl('Save');
    expect(screen.getByText('A centre of gravity at 300 mm?')).toBeOnTheScreen();
    await pressControl('Change it');
    expect(await readVehicle()).toMatchObject({ cgHeightMm: 800 });
  });

  test('an implausible CG height is stored when the driver confirms it', async () => {
    const { readVehicle } = await openEditor();
    await typeText('Centre of gravity height', '1900');
    await pressControl('Save');
    await pressControl('Save anyway');
    expect(await readVehicle()).toMatchObject({ cgHeightMm: 1900 });
  });
});

describe('while typing', () => {
  test('the tip limit is shown with and without the roof load', async () => {
    await openEditor();
    await typeText('Roof load', '200');
    await typeText('Roof load height', '2100');
    // h = (2000 × 800 + 200 × 2100) / 2200 = 918 mm, and atan(800 / 918) = 41.1°.
    expect(screen.getByTestId('tip-limit-preview')).toHaveTextContent('~41°');
    expect(screen.getByText('Roof empty: ~45°')).toBeOnTheScreen();
  });

  test('an invalid value replaces the tip limit with dashes and the cause', async () => {
    await openEditor();
    await typeText('Track width', '16');
    expect(screen.getByTestId('tip-limit-preview')).toHaveTextContent('– –');
    expect(screen.getByText('Check track width')).toBeOnTheScreen();
  });

  test('the diagram marks the focused field', async () => {
    await openEditor();
    fireEvent(screen.getByLabelText('Wheelbase'), 'focus');
    expect(
      screen.getByTestId('diagram-wheelbaseMm', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  test('a keystroke re-renders no other field', async () => {
    await openEditor();
    await typeText('Lift', '5');
    const { props } = screen.getByLabelText('Wheelbase');
    await typeText('Lift', '50');
    expect(screen.getByLabelText('Wheelbase').props).toBe(props);
  });

  test('Next focuses the following field', async () => {
    await openEditor();
    fireEvent(screen.getByLabelText('Track width'), 'submitEditing');
    await advanceTime();
    const [focusedInput] = jest.mocked(TextInput.prototype.focus).mock.contexts;
    expect(focusedInput.props['aria-label']).toBe('Wheelbase');
  });

  test('the last field has Done', async () => {
    await openEditor();
    expect(screen.getByLabelText('Roof load height')).toHaveProp('enterKeyHint', 'done');
  });

  test('a typed CG height replaces the stated source', async () => {
    await openEditor({ cgHeightSource: 'measured' });
    expect(screen.getByText('Measured by NHTSA')).toBeOnTheScreen();
    await typeText('Centre of gravity height', '820');
    expect(screen.getByText('Entered by you')).toBeOnTheScreen();
  });
});

describe('sheets', () => {
  test('the chosen tyre class is stored', async () => {
    const { readVehicle } = await openEditor();
    await pressControl('Tyres: All-terrain');
    await pressControl('Mud-terrain', 'radio');
    await pressControl('Save');
    expect(await readVehicle()).toMatchObject({ tyreClass: 'mudTerrain' });
  });

  test('an estimate in inches is stored unrounded, with its source', async () => {
    const { readVehicle } = await openEditor({}, 'imperial');
    await pressControl(/Don’t know the centre of gravity/);
    await typeText('Stock roof height', '74');
    await pressControl('Use estimate');
    await pressControl('Save');
    // 0.40 × 74 in = 752 mm. The field shows 29.6 in, which is 751.84 mm.
    expect(await readVehicle()).toMatchObject({ cgHeightMm: 752, cgHeightSource: 'estimated' });
  });

  test('the estimator rejects an empty roof height', async () => {
    await openEditor();
    await pressControl(/Don’t know the centre of gravity/);
    await pressControl('Use estimate');
    expect(screen.getByText(/Stock roof height must be .* 1200 and 3500 mm/)).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  test('an unedited form closes at once', async () => {
    await openEditor();
    await pressControl('Back');
    expect(queryHeading('Edit vehicle')).toBeNull();
  });

  test('Keep editing keeps the typed text', async () => {
    await openEditor();
    await typeText('Lift', '75');
    await pressControl('Back');
    await pressControl('Keep editing');
    expect(screen.getByLabelText('Lift')).toHaveDisplayValue('75');
  });

  test('Discard closes the editor and stores nothing', async () => {
    const { readVehicle } = await openEditor();
    await pressControl('Tyres: All-terrain');
    await pressControl('Winter', 'radio');
    await pressControl('Back');
    await pressControl('Discard');
    expect(queryHeading('Edit vehicle')).toBeNull();
    expect(await readVehicle()).toMatchObject({ tyreClass: 'allTerrain' });
  });
});
