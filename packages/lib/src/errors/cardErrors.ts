export const CARD_ERRORS = {} as const; // SLOT(scan)
