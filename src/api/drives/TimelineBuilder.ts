import type { LimitUsage } from '../limits/limits';
import { MAX_BUCKET_COUNT, type Timeline } from './driveSchema';

const INITIAL_BUCKET_MS = 500;

/** Below every percentage, so that `Math.max` replaces it. */
const EMPTY_BUCKET = -1;

function createBuckets(): number[] {
  return new Array<number>(MAX_BUCKET_COUNT).fill(EMPTY_BUCKET);
}

function mergeBucketPairs(buckets: number[]): number[] {
  return buckets.map((_, index) =>
    Math.max(buckets[2 * index] ?? EMPTY_BUCKET, buckets[2 * index + 1] ?? EMPTY_BUCKET),
  );
}

function serializeBuckets(buckets: number[], bucketCount: number): (number | null)[] {
  return buckets.slice(0, bucketCount).map(pct => (pct === EMPTY_BUCKET ? null : Math.round(pct)));
}

/** Keeps the maximum per bucket, and doubles the bucket length whenever the drive outgrows it. */
export class TimelineBuilder {
  private bucketMs = INITIAL_BUCKET_MS;
  private gripBuckets = createBuckets();
  private tipBuckets = createBuckets();

  addUsage(elapsedMs: number, { gripPct, tipPct }: LimitUsage): void {
    const index = this.allocateBucket(elapsedMs);
    this.gripBuckets[index] = Math.max(this.gripBuckets[index] ?? EMPTY_BUCKET, gripPct);
    this.tipBuckets[index] = Math.max(this.tipBuckets[index] ?? EMPTY_BUCKET, tipPct);
  }

  /** The buckets cover drive time from 0 to `durationMs`. */
  buildTimeline(durationMs: number): Timeline {
    const bucketCount = this.allocateBucket(durationMs) + 1;
    return {
      bucketMs: this.bucketMs,
      gripPct: serializeBuckets(this.gripBuckets, bucketCount),
      tipPct: serializeBuckets(this.tipBuckets, bucketCount),
    };
  }

  clone(): TimelineBuilder {
    const copy = new TimelineBuilder();
    copy.bucketMs = this.bucketMs;
    copy.gripBuckets = this.gripBuckets.slice();
    copy.tipBuckets = this.tipBuckets.slice();
    return copy;
  }

  /** Returns the index of the bucket that holds `elapsedMs`. */
  private allocateBucket(elapsedMs: number): number {
    while (elapsedMs >= this.bucketMs * MAX_BUCKET_COUNT) {
      this.bucketMs *= 2;
      this.gripBuckets = mergeBucketPairs(this.gripBuckets);
      this.tipBuckets = mergeBucketPairs(this.tipBuckets);
    }
    return Math.floor(elapsedMs / this.bucketMs);
  }
}
