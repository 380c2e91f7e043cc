import type { QueuedWrite } from "@turncard/lib/sync/writeQueue";
import { scoreWrite } from "@/api/writes/scoreWrite";
import { useShownWrites } from "./useShownWrites";

export function useShownScoreWrites(): readonly QueuedWrite[] {
  return useShownWrites([scoreWrite.name]);
}
