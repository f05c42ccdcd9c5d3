import * as v from 'valibot';
import { settingsSchema } from '../settings/settingsSchema';
import type { SettingsActions, UnreadableRecord } from './appState';
import { formatKey } from './recordKeys';
import type { StoreContext } from './StoreContext';

/** The first settings key that holds no unreadable record, which must not be overwritten. */
function findSettingsKey(unreadableRecords: UnreadableRecord[]): string {
  const unreadableKeys = new Set(unreadableRecords.map(record => record.key));
  let index = 0;
  while (unreadableKeys.has(formatKey('settings', String(index)))) {
    index += 1;
  }
  return formatKey('settings', String(index));
}

export function createSettingsActions(context: StoreContext): SettingsActions {
  return {
    updateSettings: changes =>
      context.runAction(async state => {
        const settings = v.parse(settingsSchema, { ...state.settings, ...changes });
        await context.writeRecords({ [findSettingsKey(state.unreadableRecords)]: settings });
        context.setState({ settings });
      }),
  };
}
