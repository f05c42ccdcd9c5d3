import { act, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { openPastDrive, pressByTestId, renderAppWithHistory } from '../support/drives';
import { pressControl, readStoredState, renderApp, startDrive } from '../support/renderApp';

describe('Drive summary', () => {
  test('Save captures a 1080 × 1350 image', async () => {
    const { services } = await renderAppWithHistory();
    await openPastDrive();
    await pressControl('Save');
    expect(services.viewCapturer.capturePng.mock.calls.map(call => call[1])).toEqual([
      { width: 1080, height: 1350 },
    ]);
  });

  test('saving twice makes one card', async () => {
    const { services } = await renderAppWithHistory();
    await openPastDrive();
    await pressControl('Save');
    await pressControl('Saved');
    expect((await readStoredState(services)).cards).toHaveLength(1);
  });

  test('Save stores the selected moment', async () => {
    const { services } = await renderAppWithHistory();
    await openPastDrive();
    await pressByTestId('moment-card', 2);
    await pressControl('Save');
    const { cards, drives } = await readStoredState(services);
    expect(cards[0].momentId).toBe(drives[0].moments[2].id);
  });

  test('Share sends the captured image', async () => {
    const { services } = await renderAppWithHistory();
    await openPastDrive();
    await pressControl('Share');
    expect(services.imageSharer.sharePng).toHaveBeenCalledWith('file:///tmp/capture.png');
  });

  test('a card that could not be saved is reported', async () => {
    const { services } = await renderAppWithHistory();
    await openPastDrive();
    services.cardImageStore.shouldFailWrites = true;
    await pressControl('Save');
    expect(screen.getByText(/Could not save/)).toBeVisible();
  });

  test('Discard drive deletes only after confirmation', async () => {
    const { services } = await renderAppWithHistory();
    await openPastDrive();
    await pressControl('Discard drive');
    expect((await readStoredState(services)).drives).toHaveLength(1);
    await pressControl('Discard');
    expect(screen.getByText('No drives yet')).toBeVisible();
  });

  test('a drive that could not be saved can be saved from its summary', async () => {
    const { services, simulateMotion } = await startDrive();
    services.keyValueStore.shouldFailWrites = true;
    await simulateMotion(1000);
    await pressControl('End');
    services.keyValueStore.shouldFailWrites = false;
    await pressControl('Try again');
    expect((await readStoredState(services)).drives).toHaveLength(1);
  });
});

describe('Cards', () => {
  async function openCard() {
    const app = await renderAppWithHistory(1);
    await pressControl('Cards');
    await pressByTestId('gallery-card');
    return app;
  }

  test('an empty gallery says so', async () => {
    await renderApp();
    await pressControl('Cards');
    expect(screen.getByText('No cards yet')).toBeVisible();
  });

  test('Share sends the stored image', async () => {
    const { services } = await openCard();
    await pressControl('Share');
    const [fileName] = services.cardImageStore.files.keys();
    expect(services.imageSharer.sharePng).toHaveBeenCalledWith(
      `file:///documents/cards/${fileName}`,
    );
  });

  test('Delete removes the card and its image', async () => {
    const { services } = await openCard();
    await pressControl('Delete');
    await pressControl('Delete card');
    expect(screen.getByText('No cards yet')).toBeVisible();
    expect(services.cardImageStore.files.size).toBe(0);
  });

  test('a missing image is restored from its moment', async () => {
    const { services } = await openCard();
    services.cardImageStore.files.clear();
    await act(async () => screen.UNSAFE_getAllByType(Image).at(-1).props.onError());
    await pressControl('Restore image');
    expect(services.cardImageStore.files.size).toBe(1);
  });
});
