export const SPONSOR_ERRORS = {} as const; // SLOT(web)
