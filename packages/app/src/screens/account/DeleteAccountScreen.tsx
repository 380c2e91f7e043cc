import { deleteAccountCallable } from "@turncard/lib/callables/account";
import { DELETED_MEMBER_NAME } from "@turncard/lib/schema/group";
import type { ReactNode } from "react";
import { signOutUser } from "@/api/auth";
import { ListSection } from "@/components/common/ListSection";
import { useAction } from "@/hooks/useAction";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useServices } from "@/hooks/useServices";
import { useSession } from "@/hooks/useSession";
import { clearUserStorage } from "@/stores/clearUserStorage";
import { Button } from "@/ui/Button";
import { confirmAction } from "@/ui/Dialog";
import { ErrorBanner } from "@/ui/ErrorBanner";
import { ListRow } from "@/ui/ListRow";
import { Screen } from "@/ui/Screen";
import { ScreenBody } from "@/ui/ScreenBody";
import { ScreenHeader } from "@/ui/ScreenHeader";
import { showToast } from "@/ui/Toast";

export function DeleteAccountScreen(): ReactNode {
  const user = useCurrentUser();
  const { firebase } = useServices();
  const { callFunction } = useSession();

  const deleteAccount = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: "Delete your account?",
      message: "This can't be undone, and your rounds can't be claimed again.",
      confirmLabel: "Delete for good",
      cancelLabel: "Keep my account",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await callFunction(deleteAccountCallable, null);
    await signOutUser(firebase);
    await clearUserStorage(user.id);
    showToast("Your account is deleted");
  });

  return (
    <Screen>
      <ScreenHeader title="Delete account" subtitle={user.email} />
      <ScreenBody
        footer={
          <>
            <ErrorBanner message={deleteAccount.errorMessage} />
            <Button
              variant="danger"
              label="Delete my account"
              isPending={deleteAccount.isPending}
              onPress={deleteAccount.run}
            />
          </>
        }
      >
        <ListSection title="What goes">
          <ListRow icon="account-remove-outline" title="Your details" subtitle="Name, email and Venmo username" />
          <ListRow icon="chart-line" title="Your personal handicap" subtitle="Outdoor and Sim" />
          <ListRow
            icon="image-remove-outline"
            title="Your messages and card photos"
            subtitle="In every outing and trip"
          />
        </ListSection>
        <ListSection title="What stays">
          <ListRow
            icon="format-list-numbered"
            title="Everyone's results"
            subtitle={`Your scores and balances show as “${DELETED_MEMBER_NAME.name}”, so settle up first.`}
          />
          <ListRow
            icon="account-group-outline"
            title="Your groups"
            subtitle="Where you're the only captain, the longest-standing member takes over."
          />
        </ListSection>
      </ScreenBody>
    </Screen>
  );
}
