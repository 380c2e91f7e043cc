import type { WriteKind } from "./defineWriteKind";

export const GAME_WRITE_KINDS: WriteKind[] = []; // SLOT(games)
