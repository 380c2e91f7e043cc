import { type Sponsor, upsertSponsor } from "@turncard/lib/schema/sponsor";
import { type ReactNode, useState } from "react";
import { Stack } from "@/ui/Stack";
import { AddSponsorButton } from "./AddSponsorButton";
import { SponsorList } from "./SponsorList";
import { SponsorSheet } from "./SponsorSheet";

interface SponsorFieldsProps {
  sponsors: Sponsor[];
  onChange(sponsors: Sponsor[]): void;
}

/** Edits the sponsors of an outing that does not exist yet. */
export function SponsorFields({ sponsors, onChange }: SponsorFieldsProps): ReactNode {
  const [editedSponsor, setEditedSponsor] = useState<Sponsor | null>(null);
  return (
    <Stack gap={1}>
      {sponsors.length > 0 && <SponsorList sponsors={sponsors} onPress={setEditedSponsor} />}
      <AddSponsorButton sponsors={sponsors} variant="secondary" onAdd={setEditedSponsor} />
      {editedSponsor && (
        <SponsorSheet
          sponsor={editedSponsor}
          onSave={async (sponsor) => onChange(upsertSponsor(sponsors, sponsor))}
          onRemove={async (sponsorId) => onChange(sponsors.filter(({ id }) => id !== sponsorId))}
          onClose={() => setEditedSponsor(null)}
        />
      )}
    </Stack>
  );
}
