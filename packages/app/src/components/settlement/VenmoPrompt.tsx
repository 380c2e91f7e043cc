import { zodResolver } from "@hookform/resolvers/zod";
import { venmoUsernameSchema } from "@turncard/lib/settlement/venmo";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet } from "react-native-unistyles";
import { z } from "zod";
import { useAction } from "@/hooks/useAction";
import { useSettings } from "@/hooks/useSettings";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { ErrorBanner } from "@/ui/ErrorBanner";
import { Row } from "@/ui/Row";
import { showToast } from "@/ui/Toast";
import { VenmoUsernameField } from "./VenmoUsernameField";

const formSchema = z.object({ venmoUsername: venmoUsernameSchema });

/** Asks a player who is owed money for their Venmo username, until they give it or decline. */
export function VenmoPrompt(): ReactNode {
  const { settings, updateSettings } = useSettings();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { venmoUsername: "" },
  });
  const answerPrompt = useAction(async (values: { venmoUsername?: string }) => {
    await updateSettings({ ...values, hasAnsweredVenmoPrompt: true });
    showToast(values.venmoUsername ? `Saved @${values.venmoUsername}` : "You can add it later in your account");
  });
  const submitForm = handleSubmit((values) => answerPrompt.run(values));

  if (!settings.value || settings.value.hasAnsweredVenmoPrompt || settings.value.venmoUsername !== null) return null;
  return (
    <Card gap={1.5}>
      <VenmoUsernameField
        control={control}
        name="venmoUsername"
        label="Your Venmo username"
        hint="Optional. Whoever owes you can then pay in one tap."
        onSubmitEditing={() => submitForm()}
      />
      <ErrorBanner message={answerPrompt.errorMessage} />
      <Row>
        <Button
          variant="secondary"
          isCompact
          label="No thanks"
          onPress={() => answerPrompt.run({})}
          style={styles.action}
        />
        <Button isCompact label="Save" onPress={submitForm} style={styles.action} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ action: { flex: 1 } });
