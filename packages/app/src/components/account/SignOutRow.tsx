import type { QueuedWrite } from "@turncard/lib/sync/writeQueue";
import { formatList } from "@turncard/lib/text/names";
import { formatCount } from "@turncard/lib/text/phrases";
import { compact } from "es-toolkit";
import type { ReactNode } from "react";
import { signOutUser } from "@/api/auth";
import { scoreWrite } from "@/api/writes/scoreWrite";
import { useAction } from "@/hooks/useAction";
import { useFailureHandler } from "@/hooks/useFailureHandler";
import { deletePushToken } from "@/hooks/usePushRegistration";
import { useUnsentWrites } from "@/hooks/useQueuedWrites";
import { useServices } from "@/hooks/useServices";
import { useSession } from "@/hooks/useSession";
import { confirmAction } from "@/ui/Dialog";
import { ListRow } from "@/ui/ListRow";
import { Spinner } from "@/ui/Spinner";
import { showToast } from "@/ui/Toast";

/** Returns "2 scores and 1 update". */
function describeWrites(writes: readonly QueuedWrite[]): string {
  const scoreCount = writes.filter((write) => write.kind === scoreWrite.name).length;
  const otherCount = writes.length - scoreCount;
  return formatList(
    compact([scoreCount > 0 && formatCount(scoreCount, "score"), otherCount > 0 && formatCount(otherCount, "update")]),
  );
}

function confirmSignOut(unsentWrites: readonly QueuedWrite[]): Promise<boolean> {
  if (unsentWrites.length === 0) {
    return confirmAction({
      title: "Sign out?",
      message: "Your rounds and handicap will be here when you sign in again, on any phone.",
      confirmLabel: "Yes, sign out",
    });
  }
  return confirmAction({
    title: `${describeWrites(unsentWrites)} not sent yet`,
    message: "No one else will see what's unsent until you sign in again on this phone.",
    confirmLabel: "Sign out anyway",
    cancelLabel: "Stay signed in",
    isDestructive: true,
  });
}

export function SignOutRow(): ReactNode {
  const { firebase } = useServices();
  const unsentWrites = useUnsentWrites();
  const session = useSession();
  const handleFailure = useFailureHandler();
  const signOut = useAction(async () => {
    if (!(await confirmSignOut(unsentWrites))) return;
    // Sign-out must work offline. `usePushUnregistration` then invalidates the token on the phone.
    await deletePushToken(session).catch(handleFailure);
    await signOutUser(firebase);
  }, showToast);

  return (
    <ListRow
      title="Sign out"
      subtitle={unsentWrites.length > 0 ? `${describeWrites(unsentWrites)} still on this phone` : undefined}
      trailing={signOut.isPending && <Spinner />}
      hasChevron={false}
      onPress={signOut.run}
    />
  );
}
