import { zodResolver } from "@hookform/resolvers/zod";
import { type AccountForm, accountFormSchema } from "@turncard/lib/account/accountForm";
import { renameAccountCallable } from "@turncard/lib/callables/account";
import { getFullName, getInitials } from "@turncard/lib/text/names";
import type { ReactNode } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { PersonNameFields } from "@/components/account/PersonNameFields";
import { SignOutRow } from "@/components/account/SignOutRow";
import { OfflineBanner } from "@/components/common/OfflineBanner";
import { VenmoUsernameField } from "@/components/settlement/VenmoUsernameField";
import { useAction } from "@/hooks/useAction";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useDiscardConfirmation } from "@/hooks/useDiscardConfirmation";
import { useSession } from "@/hooks/useSession";
import { useSettings } from "@/hooks/useSettings";
import type { RootScreenProps } from "@/navigators/rootStack";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { ErrorBanner } from "@/ui/ErrorBanner";
import { playSuccessHaptic } from "@/ui/haptics";
import { IconCircle } from "@/ui/IconCircle";
import { ListGroup } from "@/ui/ListGroup";
import { ListRow } from "@/ui/ListRow";
import { Row } from "@/ui/Row";
import { Screen } from "@/ui/Screen";
import { ScreenBody } from "@/ui/ScreenBody";
import { ScreenHeader } from "@/ui/ScreenHeader";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { showToast } from "@/ui/Toast";

export function AccountScreen({ navigation }: RootScreenProps<"Account">): ReactNode {
  const user = useCurrentUser();
  const { callFunction } = useSession();
  const { settings, updateSettings } = useSettings();
  const storedVenmoUsername = settings.value?.venmoUsername ?? null;
  const form = useForm({
    resolver: zodResolver(accountFormSchema),
    values: { firstName: user.firstName, lastName: user.lastName, venmoUsername: storedVenmoUsername ?? "" },
    resetOptions: { keepDirtyValues: true },
  });
  const hasChanges = Object.keys(form.formState.dirtyFields).length > 0;
  useDiscardConfirmation(hasChanges);

  const saveAccount = useAction(async ({ firstName, lastName, venmoUsername }: AccountForm) => {
    if (firstName !== user.firstName || lastName !== user.lastName) {
      await callFunction(renameAccountCallable, { firstName, lastName });
    }
    if (venmoUsername !== storedVenmoUsername) await updateSettings({ venmoUsername });
    form.reset({ firstName, lastName, venmoUsername: venmoUsername ?? "" }, { keepDirtyValues: false });
    playSuccessHaptic();
    showToast("Saved");
  });

  return (
    <Screen>
      <ScreenHeader title="Account" />
      {settings.isOffline && <OfflineBanner />}
      <ScreenBody
        footer={
          <>
            <ErrorBanner message={saveAccount.errorMessage} />
            <Button
              label="Save"
              isDisabled={!hasChanges}
              isPending={saveAccount.isPending}
              onPress={form.handleSubmit((account) => saveAccount.run(account))}
            />
          </>
        }
      >
        <Card background="header">
          <Row gap={2}>
            <IconCircle initials={getInitials(getFullName(user))} size={56} />
            <Stack isFlexible>
              <Text variant="heading" color="onHeader" numberOfLines={2}>
                {getFullName(user)}
              </Text>
              <Text variant="detail" color="onHeaderMuted" selectable>
                {user.email}
              </Text>
            </Stack>
          </Row>
        </Card>
        <FormProvider {...form}>
          <PersonNameFields nextFieldName="venmoUsername" />
        </FormProvider>
        <VenmoUsernameField
          control={form.control}
          name="venmoUsername"
          hint="Optional. It lets players pay you in one tap."
        />
        <ListGroup>
          <SignOutRow />
          <ListRow title="Delete account" titleColor="danger" onPress={() => navigation.navigate("DeleteAccount")} />
        </ListGroup>
      </ScreenBody>
    </Screen>
  );
}
