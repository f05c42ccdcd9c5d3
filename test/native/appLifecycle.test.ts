import { AppState } from 'react-native';
import { createAppLifecycle } from '../../src/api/native/appLifecycle';

/** Returns the `isForeground` values that a subscriber receives for a sequence of app states. */
function recordTransitions([initialState, ...states]) {
  const transitions = [];
  AppState.currentState = initialState;
  createAppLifecycle().subscribe(isForeground => transitions.push(isForeground));
  const [, handleChange] = AppState.addEventListener.mock.lastCall;
  states.forEach(state => handleChange(state));
  return transitions;
}

test('Control Centre or a call banner is no transition', () => {
  expect(recordTransitions(['active', 'inactive', 'active'])).toEqual([]);
});

test('leaving the app and returning is one transition each', () => {
  expect(recordTransitions(['active', 'inactive', 'background', 'inactive', 'active'])).toEqual([
    false,
    true,
  ]);
});

test('a subscriber added in the background receives the return', () => {
  expect(recordTransitions(['background', 'active'])).toEqual([true]);
});

test('the unsubscriber removes the AppState listener', () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({ remove });
  const unsubscribe = createAppLifecycle().subscribe(() => {});

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
