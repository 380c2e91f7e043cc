export const GAME_ERRORS = {} as const; // SLOT(games)
