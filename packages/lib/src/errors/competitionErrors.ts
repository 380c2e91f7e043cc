export const COMPETITION_ERRORS = {} as const; // SLOT(trips)
