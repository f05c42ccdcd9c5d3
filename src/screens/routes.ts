import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** `relevel` replaces `gravityRef` and keeps `gyroBias`. */
export type CalibrationMode = 'calibrate' | 'relevel';

export type RouteParams = {
  Vehicles: undefined;
  VehiclePresets: undefined;
  VehicleEditor: { vehicleId?: string; presetName?: string };
  DriveSetup: { vehicleId: string };
  Disclaimer: { vehicleId: string };
  Calibration: { vehicleId: string; mode: CalibrationMode };
  MountCheck: { vehicleId: string };
  /** `mountCheckedAt` is set when Mount check is confirmed, which clears "Phone moved". */
  Live: { vehicleId: string; mountCheckedAt?: number };
  DriveSummary: { driveId: string };
  DriveHistory: { vehicleId: string };
  Gallery: undefined;
  Card: { cardId: string };
  Settings: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;
