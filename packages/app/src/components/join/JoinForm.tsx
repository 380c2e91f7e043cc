import { zodResolver } from "@hookform/resolvers/zod";
import { displayNameSchema } from "@turncard/lib/callables/join";
import { getFullName } from "@turncard/lib/text/names";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet } from "react-native-unistyles";
import { z } from "zod";
import { EventSummary, type EventSummaryProps } from "@/components/outingForm/EventSummary";
import type { Action } from "@/hooks/useAction";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { ErrorBanner } from "@/ui/ErrorBanner";
import { FormTextField } from "@/ui/FormTextField";
import { Icon } from "@/ui/Icon";
import { ScreenBody } from "@/ui/ScreenBody";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

const joinFormSchema = z.object({ displayName: displayNameSchema });

interface JoinFormProps extends EventSummaryProps {
  join: Action<[displayName: string]>;
  children?: ReactNode;
}

/** Previews what a code opens, with the user's name filled in, so that one tap joins. */
export function JoinForm({ join, children, ...summary }: JoinFormProps): ReactNode {
  const fullName = getFullName(useCurrentUser());
  const [isEditingName, setIsEditingName] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(joinFormSchema),
    defaultValues: { displayName: fullName },
  });

  return (
    <ScreenBody
      footer={
        <>
          <ErrorBanner message={join.errorMessage} />
          <Button
            label={`Join ${summary.title}`}
            isPending={join.isPending}
            onPress={handleSubmit(({ displayName }) => join.run(displayName))}
          />
        </>
      }
    >
      <Card padding={0}>
        <Stack gap={1.5} style={styles.summary}>
          <EventSummary {...summary} titleVariant="title" />
        </Stack>
        {isEditingName ? (
          <Card>
            <FormTextField
              control={control}
              name="displayName"
              label="Playing as"
              hint="This is how you'll appear on the leaderboard."
              autoFocus
              autoCapitalize="words"
              autoCorrect={false}
              returnKeyType="done"
            />
          </Card>
        ) : (
          <Touchable
            aria-label={`Playing as ${fullName}. Edit name`}
            onPress={() => setIsEditingName(true)}
            style={styles.name}
          >
            <Stack gap={0.25} isFlexible>
              <Text variant="overline" color="muted">
                Playing as
              </Text>
              <Text variant="bodyStrong">{fullName}</Text>
            </Stack>
            <Icon name="pencil-outline" color="muted" />
          </Touchable>
        )}
      </Card>
      {children}
    </ScreenBody>
  );
}

const styles = StyleSheet.create((theme) => ({
  summary: { padding: theme.getSpacing(2), backgroundColor: theme.colors.header },
  name: { flexDirection: "row", alignItems: "center", gap: theme.getSpacing(1), padding: theme.getSpacing(2) },
}));
