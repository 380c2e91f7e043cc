import type { WriteKind } from "./defineWriteKind";

export const MESSAGE_WRITE_KINDS: WriteKind[] = []; // SLOT(day)
