import { z } from "zod";
import { idSchema } from "../schema/primitives";

export const tripPreviewSchema = z.object({ kind: z.literal("trip"), tripId: idSchema }); // SLOT(trips)
export type TripPreview = z.infer<typeof tripPreviewSchema>;
