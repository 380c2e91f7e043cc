import { LIMITS } from "@turncard/lib/limits";
import type { Entry } from "@turncard/lib/schema/entry";
import type { Outing } from "@turncard/lib/schema/outing";
import { maxBy } from "es-toolkit";
import type { ReactNode } from "react";
import { getEntriesSource, getGroupOutingsSource } from "@/api/outingSources";
import { useLiveData } from "@/hooks/useLiveData";
import { Button } from "@/ui/Button";
import { Section } from "@/ui/Section";
import { OutingSummaryCard } from "./OutingSummaryCard";

/** Enough to include an outing from before the longest trip. */
const RECENT_OUTING_COUNT = LIMITS.daysPerTrip + 1;

interface LastOutingCardProps {
  groupId: string;
  onRepeat(outing: Outing, entries: readonly Entry[]): void;
}

/** Offers to repeat the outing that was created last, trip days aside. Renders nothing when there is none. */
export function LastOutingCard({ groupId, onRepeat }: LastOutingCardProps): ReactNode {
  const recentOutings = useLiveData(getGroupOutingsSource(groupId, RECENT_OUTING_COUNT)).value ?? [];
  const outing = maxBy(
    recentOutings.filter(({ tripId }) => tripId === null),
    ({ createdAt }) => createdAt,
  );
  const { value: entries, isOffline } = useLiveData(outing ? getEntriesSource(outing.id) : null);
  if (!outing || (isOffline && !entries)) return null;
  return (
    <Section title="Your last outing">
      <OutingSummaryCard details={outing} playerCount={outing.playerCount}>
        <Button
          label="Same as last time"
          icon="repeat"
          variant="accent"
          isCompact
          isPending={!entries}
          onPress={() => entries && onRepeat(outing, entries)}
        />
      </OutingSummaryCard>
    </Section>
  );
}
