import type { GuideTopic } from "@turncard/lib/guide/guidePages";
import type { IconName } from "@/ui/Icon";

export const TOPIC_ICONS: Record<GuideTopic, IconName> = {
  strokePlay: "golf-tee",
  stableford: "podium-gold",
  bestBall: "account-multiple-outline",
  scramble: "account-group-outline",
  skins: "poker-chip",
  nassau: "layers-triple-outline",
  matchPlay: "sword-cross",
  wolf: "paw",
  vegas: "dice-multiple-outline",
  rabbit: "rabbit",
  greenie: "bullseye-arrow",
  sandie: "beach",
  barkie: "pine-tree",
  snake: "snake",
};
