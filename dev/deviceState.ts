import type { StoreApi } from 'zustand/vanilla';
import type { MotionSample } from '../src/api/services';
import type { SimulatedMount } from './simulator/mount';

export type Program = 'manual' | 'trail' | 'pullAway' | 'recording';

/** What the simulator controls set. */
export interface DeviceState {
  program: Program;
  recording: { name: string; samples: MotionSample[] } | null;
  rollDeg: number;
  pitchDeg: number;
  lateralG: number;
  longitudinalG: number;
  washboardG: number;
  isShaking: boolean;
  isPickedUp: boolean;
  mount: SimulatedMount;
  sensors: 'running' | 'stalled' | 'missing';
  isForeground: boolean;
  storage: 'working' | 'writesFail' | 'readsFail';
  /** The last thing that the app asked of the phone, such as a tone or the share sheet. */
  lastEvent: string | null;
}

export type DeviceStore = StoreApi<DeviceState>;

export const DASHBOARD_MOUNT: SimulatedMount = { yawDeg: 0, leanBackDeg: 18, rotationDeg: 0 };

export const PARKED_LEVEL = {
  program: 'manual',
  rollDeg: 0,
  pitchDeg: 0,
  lateralG: 0,
  longitudinalG: 0,
  washboardG: 0,
  isShaking: false,
  isPickedUp: false,
} satisfies Partial<DeviceState>;

export const INITIAL_DEVICE_STATE: DeviceState = {
  ...PARKED_LEVEL,
  recording: null,
  mount: DASHBOARD_MOUNT,
  sensors: 'running',
  isForeground: true,
  storage: 'working',
  lastEvent: null,
};
