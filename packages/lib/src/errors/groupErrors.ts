export const GROUP_ERRORS = {} as const; // SLOT(groups)
