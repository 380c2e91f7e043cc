import { zodResolver } from "@hookform/resolvers/zod";
import { type Sponsor, sponsorSchema } from "@turncard/lib/schema/sponsor";
import { SPONSOR_TIER_LABELS, SPONSOR_TIERS } from "@turncard/lib/sponsors/tiers";
import { randomUUID } from "expo-crypto";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { useAction } from "@/hooks/useAction";
import { useServices } from "@/hooks/useServices";
import { Button } from "@/ui/Button";
import { confirmAction } from "@/ui/Dialog";
import { ErrorBanner } from "@/ui/ErrorBanner";
import { FormTextField } from "@/ui/FormTextField";
import { SegmentedControl } from "@/ui/SegmentedControl";
import { Sheet } from "@/ui/Sheet";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { LogoField } from "./LogoField";

const TIER_OPTIONS = SPONSOR_TIERS.map((tier) => ({ value: tier, label: SPONSOR_TIER_LABELS[tier] }));

interface SponsorSheetProps {
  /** A new sponsor has an empty name. */
  sponsor: Sponsor;
  onSave(sponsor: Sponsor): Promise<unknown>;
  onRemove(sponsorId: string): Promise<unknown>;
  onClose(): void;
}

export function SponsorSheet({ sponsor, onSave, onRemove, onClose }: SponsorSheetProps): ReactNode {
  const { imagePicker, mediaStore } = useServices();
  const { control, formState, handleSubmit, setValue, watch } = useForm({
    resolver: zodResolver(sponsorSchema),
    defaultValues: sponsor,
  });
  const [uploadFraction, setUploadFraction] = useState<number | null>(null);
  const draft = watch();
  const isNew = sponsor.name === "";

  const uploadAction = useAction(async () => {
    const uri = await imagePicker.pickImage("gallery", "logo");
    if (uri === null) return;
    setUploadFraction(0);
    try {
      const logoUrl = await mediaStore.upload({ kind: "logo", id: randomUUID(), uri }, setUploadFraction);
      setValue("logoUrl", logoUrl, { shouldDirty: true });
    } finally {
      setUploadFraction(null);
    }
  });

  const submitAction = useAction(async (submitChange: () => Promise<unknown>) => {
    await submitChange();
    onClose();
  });

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Remove ${sponsor.name}?`,
      message: "They come off the leaderboard, the clubhouse TV and the sponsors page.",
      confirmLabel: "Remove",
      isDestructive: true,
    });
    if (isConfirmed) await submitAction.run(() => onRemove(sponsor.id));
  }

  return (
    <Sheet title={isNew ? "New sponsor" : "Edit sponsor"} hasUnsavedInput={formState.isDirty} onClose={onClose}>
      <FormTextField control={control} name="name" label="Sponsor name" autoCapitalize="words" returnKeyType="done" />
      <Stack gap={0.5}>
        <Text variant="detailStrong">Tier</Text>
        <SegmentedControl
          options={TIER_OPTIONS}
          value={draft.tier}
          onChange={(tier) => setValue("tier", tier, { shouldDirty: true })}
        />
        <Text variant="caption" color="muted">
          Your highest tier gets the clubhouse TV's full screen once a minute.
        </Text>
      </Stack>
      <LogoField
        sponsor={draft}
        uploadFraction={uploadFraction}
        onChoose={uploadAction.run}
        onClear={() => setValue("logoUrl", null, { shouldDirty: true })}
      />
      <ErrorBanner message={submitAction.errorMessage ?? uploadAction.errorMessage} />
      <Stack gap={1}>
        <Button
          label="Save sponsor"
          isDisabled={uploadFraction !== null}
          isPending={submitAction.isPending}
          onPress={handleSubmit((values) => submitAction.run(() => onSave(values)))}
        />
        {!isNew && (
          <Button
            variant="danger"
            label="Remove sponsor"
            isDisabled={submitAction.isPending}
            onPress={confirmRemoval}
          />
        )}
      </Stack>
    </Sheet>
  );
}
