import { declineClaimCallable, linkGuestCallable } from "@turncard/lib/callables/claims";
import { type Claim, claimKeySchema } from "@turncard/lib/schema/claim";
import { getInitials } from "@turncard/lib/text/names";
import { formatCount } from "@turncard/lib/text/phrases";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { useAction } from "@/hooks/useAction";
import { useSession } from "@/hooks/useSession";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { IconCircle } from "@/ui/IconCircle";
import { Row } from "@/ui/Row";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { showToast } from "@/ui/Toast";

interface ClaimRequestCardProps {
  claim: Claim;
}

export function ClaimRequestCard({ claim }: ClaimRequestCardProps): ReactNode {
  const { callFunction } = useSession();
  const approveClaim = useAction(() => callFunction(linkGuestCallable, claimKeySchema.parse(claim)), showToast);
  const declineClaim = useAction(() => callFunction(declineClaimCallable, claimKeySchema.parse(claim)), showToast);
  return (
    <Card gap={1.5}>
      <Row gap={1.5}>
        <IconCircle initials={getInitials(claim.userName)} />
        <Stack isFlexible>
          <Text variant="bodyStrong">{claim.userName}</Text>
          <Text variant="caption" color="muted">
            {claim.maskedEmail}
          </Text>
        </Stack>
      </Row>
      <Text variant="detail" color="muted">
        Says they're your guest <Text variant="detailStrong">{claim.guestName}</Text>. Approving gives them the guest's{" "}
        {formatCount(claim.entryIds.length, "round")}, handicap and balances, and a place in the group.
      </Text>
      <Row>
        <Button
          variant="secondary"
          label="Decline"
          accessibilityLabel={`Decline ${claim.userName}`}
          isPending={declineClaim.isPending}
          isDisabled={approveClaim.isPending}
          onPress={declineClaim.run}
          style={styles.button}
        />
        <Button
          label="Approve"
          accessibilityLabel={`Approve ${claim.userName}`}
          isPending={approveClaim.isPending}
          isDisabled={declineClaim.isPending}
          onPress={approveClaim.run}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
