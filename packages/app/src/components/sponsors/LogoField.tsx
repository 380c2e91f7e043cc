import type { Sponsor } from "@turncard/lib/schema/sponsor";
import type { ReactNode } from "react";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Row } from "@/ui/Row";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { SponsorLogo } from "./SponsorLogo";

interface LogoFieldProps {
  sponsor: Pick<Sponsor, "name" | "logoUrl">;
  /** From 0 to 1 during an upload, otherwise null. */
  uploadFraction: number | null;
  onChoose(): void;
  onClear(): void;
}

export function LogoField({ sponsor, uploadFraction, onChoose, onClear }: LogoFieldProps): ReactNode {
  const hasLogo = sponsor.logoUrl !== null;
  const chooseLabel = hasLogo ? "Change logo" : "Choose logo";
  return (
    <Card padding={1.5}>
      <Row gap={1.5}>
        <SponsorLogo sponsor={sponsor} size="preview" />
        <Stack gap={0.5} isFlexible>
          <Button
            variant="secondary"
            isCompact
            isPending={uploadFraction !== null}
            label={uploadFraction === null ? chooseLabel : `${Math.round(uploadFraction * 100)}% sent`}
            onPress={onChoose}
          />
          {hasLogo ? (
            <Button variant="plain" isCompact label="Remove logo" onPress={onClear} />
          ) : (
            <Text variant="caption" color="muted" align="center">
              Optional
            </Text>
          )}
        </Stack>
      </Row>
    </Card>
  );
}
