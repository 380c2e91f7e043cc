import type { Outing } from "@turncard/lib/schema/outing";
import type { ReactNode } from "react";
import { useInvitation } from "@/hooks/useInvitation";
import { InviteCard } from "./InviteCard";
import { ReplaceCodeButton } from "./ReplaceCodeButton";

interface OutingInvitationProps {
  outing: Outing;
  canReplaceCode: boolean;
}

/** An open outing's invitation. A trip day shows the trip's code, which is replaced from the trip. */
export function OutingInvitation({ outing, canReplaceCode }: OutingInvitationProps): ReactNode {
  const invitation = useInvitation(outing);
  return (
    <>
      {invitation && <InviteCard eventName={invitation.name} code={invitation.code} />}
      {canReplaceCode && outing.tripId === null && <ReplaceCodeButton scope={{ kind: "outing", id: outing.id }} />}
    </>
  );
}
