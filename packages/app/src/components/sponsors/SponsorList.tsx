import type { Sponsor } from "@turncard/lib/schema/sponsor";
import { SPONSOR_TIER_LABELS } from "@turncard/lib/sponsors/tiers";
import { sortBy } from "es-toolkit";
import type { ReactNode } from "react";
import { ListGroup } from "@/ui/ListGroup";
import { ListRow } from "@/ui/ListRow";
import { SponsorLogo } from "./SponsorLogo";

interface SponsorListProps {
  sponsors: readonly Sponsor[];
  /** Omitted for a read-only list. */
  onPress?(sponsor: Sponsor): void;
}

export function SponsorList({ sponsors, onPress }: SponsorListProps): ReactNode {
  return (
    <ListGroup>
      {sortBy(sponsors, ["tier"]).map((sponsor) => (
        <ListRow
          key={sponsor.id}
          leading={<SponsorLogo sponsor={sponsor} size="row" />}
          title={sponsor.name}
          subtitle={`${SPONSOR_TIER_LABELS[sponsor.tier]} sponsor`}
          onPress={onPress && (() => onPress(sponsor))}
        />
      ))}
    </ListGroup>
  );
}
