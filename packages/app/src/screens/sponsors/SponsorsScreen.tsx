import { removeSponsorCallable, saveSponsorCallable } from "@turncard/lib/callables/sponsors";
import type { Sponsor } from "@turncard/lib/schema/sponsor";
import { type ReactNode, useState } from "react";
import { LiveScreen } from "@/components/common/LiveScreen";
import { AddSponsorButton } from "@/components/sponsors/AddSponsorButton";
import { SponsorList } from "@/components/sponsors/SponsorList";
import { SponsorSheet } from "@/components/sponsors/SponsorSheet";
import { useOutingState } from "@/hooks/useOutingState";
import { useSession } from "@/hooks/useSession";
import type { RootScreenProps } from "@/navigators/rootStack";
import { EmptyState } from "@/ui/EmptyState";
import { ScreenBody } from "@/ui/ScreenBody";

export function SponsorsScreen({ route }: RootScreenProps<"Sponsors">): ReactNode {
  const { outingId } = route.params;
  const { callFunction } = useSession();
  const data = useOutingState(outingId);
  const [editedSponsor, setEditedSponsor] = useState<Sponsor | null>(null);
  return (
    <LiveScreen title="Sponsors" subtitle={data.value?.outing.name} data={data}>
      {({ outing: { sponsors }, isCaptain }) => (
        <ScreenBody
          footer={isCaptain && <AddSponsorButton sponsors={sponsors} variant="primary" onAdd={setEditedSponsor} />}
        >
          {sponsors.length > 0 ? (
            <SponsorList sponsors={sponsors} onPress={isCaptain ? setEditedSponsor : undefined} />
          ) : (
            <EmptyState
              icon="handshake-outline"
              title="No sponsors yet"
              message="Sponsors appear on every leaderboard, on the clubhouse TV and on a public page of their own."
            />
          )}
          {editedSponsor && (
            <SponsorSheet
              sponsor={editedSponsor}
              onSave={(sponsor) => callFunction(saveSponsorCallable, { outingId, sponsor })}
              onRemove={(sponsorId) => callFunction(removeSponsorCallable, { outingId, sponsorId })}
              onClose={() => setEditedSponsor(null)}
            />
          )}
        </ScreenBody>
      )}
    </LiveScreen>
  );
}
