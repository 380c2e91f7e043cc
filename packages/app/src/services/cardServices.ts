export type CardServices = Record<never, never>; // SLOT(scan): types only
