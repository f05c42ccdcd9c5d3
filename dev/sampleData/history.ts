import { nanoid } from 'nanoid/non-secure';
import * as v from 'valibot';
import { toDegrees } from '../../src/api/angles';
import {
  vehicleSnapshotSchema,
  type Drive,
  type SurfaceLogEntry,
} from '../../src/api/drives/driveSchema';
import { DriveStatistics } from '../../src/api/drives/DriveStatistics';
import { ReadingTracker } from '../../src/api/drives/ReadingTracker';
import { calculateTipLimits, type SpecificForce } from '../../src/api/limits/limits';
import type { SurfaceCondition } from '../../src/api/limits/surfaces';
import { getFrictionCoefficient } from '../../src/api/limits/tyreFriction';
import type { Vehicle } from '../../src/api/vehicles/vehicleSchema';

export interface SampleDriveOptions {
  /** Default: so that the drive ended an hour ago. */
  startedAt?: number;
  /** Default: 48 minutes. */
  durationMs?: number;
  /** Each takes an equal share of the drive. Default: gravel, rock, wet rock. */
  conditions?: SurfaceCondition[];
  /** The highest use of the nearer limit. Below 50 the drive has no moments. Default: 84. */
  peakPct?: number;
  /** The same positive integer gives the same terrain. Default: 1. */
  seed?: number;
}

const HOUR_MS = 3_600_000;
const POINT_COUNT = 1200;
const OBSTACLE_COUNT = 7;
const DEFAULT_CONDITIONS: SurfaceCondition[] = [
  { surface: 'gravel', wet: false },
  { surface: 'rock', wet: false },
  { surface: 'rock', wet: true },
];

interface TerrainPoint {
  /** From 0 to 1, where 1 is the drive's peak. */
  severity: number;
  /** The direction of the slope: 0 is a climb, π / 2 has the right side low. */
  directionRad: number;
}

/** The Park–Miller generator. Returns values in (0, 1). */
function createRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = (seed * 1_000_003) % modulus || 1;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

/** Rolling ground with a few distinct obstacles. */
function createTerrain(random: () => number): TerrainPoint[] {
  const obstacles = Array.from({ length: OBSTACLE_COUNT }, (_, index) => ({
    centreIndex: ((index + 0.2 + 0.6 * random()) / OBSTACLE_COUNT) * POINT_COUNT,
    width: 5 + 14 * random(),
    height: 0.35 + 0.5 * random(),
  }));
  let roughness = 0;
  let directionRad = 2 * Math.PI * random();
  const terrain = Array.from({ length: POINT_COUNT + 1 }, (_, index) => {
    roughness += 0.06 * (0.4 * random() - roughness);
    directionRad += 0.3 * (random() - 0.5);
    const obstacleHeight = obstacles.reduce(
      (sum, { centreIndex, width, height }) =>
        sum + height * Math.exp(-(((index - centreIndex) / width) ** 2)),
      0,
    );
    return { severity: roughness + obstacleHeight + 0.05 * random(), directionRad };
  });
  const maxSeverity = Math.max(...terrain.map(point => point.severity));
  return terrain.map(point => ({ ...point, severity: point.severity / maxSeverity }));
}

/** The force on a slope in `directionRad` that uses `pct` of the nearer limit. */
function calculateSlopeForce(
  vehicle: Vehicle,
  condition: SurfaceCondition,
  directionRad: number,
  pct: number,
): SpecificForce {
  const x = Math.cos(directionRad);
  const y = Math.sin(directionRad);
  const tipLimits = calculateTipLimits(vehicle);
  const limitRatio = Math.min(
    getFrictionCoefficient(vehicle.tyreClass, condition),
    tipLimits.lateral / Math.abs(y),
    (x > 0 ? tipLimits.uphill : tipLimits.downhill) / Math.abs(x),
  );
  const slopeRad = Math.atan((limitRatio * pct) / 100);
  return { fx: x * Math.sin(slopeRad), fy: y * Math.sin(slopeRad), fz: Math.cos(slopeRad) };
}

/** An ended drive over generated terrain, summarized by the same code as a real one. */
export function createSampleDrive(vehicle: Vehicle, options: SampleDriveOptions = {}): Drive {
  const { durationMs = 48 * 60_000, conditions = DEFAULT_CONDITIONS, peakPct = 84 } = options;
  const { startedAt = Date.now() - HOUR_MS - durationMs, seed = 1 } = options;
  const id = nanoid();
  const terrain = createTerrain(createRandom(seed));
  const statistics = new DriveStatistics();

  const surfaceLog = conditions.map((condition, conditionIndex): SurfaceLogEntry => {
    const tracker = new ReadingTracker(vehicle, condition);
    const startIndex = Math.round((conditionIndex / conditions.length) * terrain.length);
    const endIndex = Math.round(((conditionIndex + 1) / conditions.length) * terrain.length);
    terrain.slice(startIndex, endIndex).forEach(({ severity, directionRad }, offset) => {
      const t = Math.round(((startIndex + offset) / POINT_COUNT) * durationMs);
      const force = calculateSlopeForce(vehicle, condition, directionRad, severity * peakPct);
      const rollDeg = toDegrees(Math.atan2(force.fy, force.fz));
      const pitchDeg = toDegrees(Math.asin(force.fx));
      tracker.addEstimate({ ...force, t, rollDeg, pitchDeg, phoneMovedAt: null }, t);
      const { values } = tracker.getReading(t);
      if (values !== null) {
        statistics.addPoint({ at: startedAt + t, elapsedMs: t, values, condition });
      }
    });
    const elapsedMs = Math.round((startIndex / POINT_COUNT) * durationMs);
    return { at: startedAt + elapsedMs, elapsedMs, ...condition };
  });

  return {
    id,
    vehicleId: vehicle.id,
    vehicle: v.parse(vehicleSnapshotSchema, vehicle),
    status: 'ended',
    startedAt,
    endedAt: startedAt + durationMs,
    durationMs,
    surfaceLog,
    ...statistics.buildSummary(id, durationMs),
  };
}
