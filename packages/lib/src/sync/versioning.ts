export interface Version {
  ownerId: string;
  updatedAt: number;
}

/** Returns whether `candidate` replaces `current`: the later `updatedAt` wins, then the greater `ownerId`. */
export function isNewerVersion(candidate: Version, current: Version | null | undefined): boolean {
  if (!current) return true;
  if (candidate.updatedAt !== current.updatedAt) return candidate.updatedAt > current.updatedAt;
  return candidate.ownerId > current.ownerId;
}

export interface ClockReading {
  /** Server time minus device time. */
  offsetMs: number;
  serverNow: number;
}

interface SaveTimes {
  /** Device time at Save. */
  savedAt: number;
  /** `updatedAt` of the synced value that was on screen at Save; 0 when there was none. */
  baseUpdatedAt: number;
}

/**
 * Converts a save's device time to server time. The result is later than the value that the save replaces, so a slow
 * clock cannot lose a correction, and is capped at `serverNow` in case the device clock was reset after the save.
 */
export function computeUpdatedAt({ savedAt, baseUpdatedAt }: SaveTimes, { offsetMs, serverNow }: ClockReading): number {
  return Math.max(Math.min(savedAt + offsetMs, serverNow), baseUpdatedAt + 1);
}
