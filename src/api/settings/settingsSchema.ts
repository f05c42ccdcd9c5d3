import * as v from 'valibot';

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const THEME_PREFERENCES = ['system', 'day', 'night'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export const settingsSchema = v.object({
  units: v.picklist(UNIT_SYSTEMS),
  disclaimerAccepted: v.boolean(),
  theme: v.picklist(THEME_PREFERENCES),
  soundEnabled: v.boolean(),
  vibrationEnabled: v.boolean(),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  units: 'metric',
  disclaimerAccepted: false,
  theme: 'system',
  soundEnabled: true,
  vibrationEnabled: true,
};
