import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** Where Mount check leads: on to a new drive, or back to the screen that opened it. */
export type MountCheckExit = 'startDrive' | 'goBack';

export type RouteParams = {
  Vehicles: undefined;
  VehiclePresets: undefined;
  VehicleEditor: { vehicleId?: string; presetName?: string };
  DriveSetup: { vehicleId: string };
  Disclaimer: { vehicleId: string };
  Calibration: { vehicleId: string; mode: 'calibrate' | 'relevel'; exit: MountCheckExit };
  MountCheck: { vehicleId: string; exit: MountCheckExit };
  Live: { vehicleId: string };
  DriveSummary: { driveId: string };
  DriveHistory: { vehicleId: string };
  Gallery: undefined;
  Card: { cardId: string };
  Settings: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;
