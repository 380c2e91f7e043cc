export type AlertServices = Record<never, never>; // SLOT(day): types only
