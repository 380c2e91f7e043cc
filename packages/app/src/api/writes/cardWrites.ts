import type { WriteKind } from "./defineWriteKind";

export const CARD_WRITE_KINDS: WriteKind[] = []; // SLOT(scan)
