import { ERROR_MESSAGES } from "@turncard/lib/errors/errorMessages";
import { LIMITS } from "@turncard/lib/limits";
import type { Sponsor } from "@turncard/lib/schema/sponsor";
import { randomUUID } from "expo-crypto";
import type { ReactNode } from "react";
import { Banner } from "@/ui/Banner";
import { Button } from "@/ui/Button";

interface AddSponsorButtonProps {
  sponsors: readonly Sponsor[];
  variant: "primary" | "secondary";
  /** Receives an unnamed sponsor to edit: the title sponsor if it is the first, otherwise a major one. */
  onAdd(sponsor: Sponsor): void;
}

export function AddSponsorButton({ sponsors, variant, onAdd }: AddSponsorButtonProps): ReactNode {
  if (sponsors.length >= LIMITS.sponsorsPerOuting) {
    return <Banner icon="information-outline" message={ERROR_MESSAGES.sponsorLimit} />;
  }
  return (
    <Button
      variant={variant}
      icon="plus"
      label="Add sponsor"
      onPress={() => onAdd({ id: randomUUID(), name: "", logoUrl: null, tier: sponsors.length === 0 ? 1 : 2 })}
    />
  );
}
