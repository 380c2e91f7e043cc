import { zodResolver } from "@hookform/resolvers/zod";
import { displayNameSchema } from "@turncard/lib/callables/join";
import { getFullName } from "@turncard/lib/text/names";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet } from "react-native-unistyles";
import { z } from "zod";
import type { Action } from "@/hooks/useAction";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { Badge } from "@/ui/Badge";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { ErrorBanner } from "@/ui/ErrorBanner";
import { FormTextField } from "@/ui/FormTextField";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Row";
import { ScreenBody } from "@/ui/ScreenBody";
import { SimMark } from "@/ui/SimMark";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

const joinFormSchema = z.object({ displayName: displayNameSchema });

interface JoinFormProps {
  /** The outing's or trip's name. */
  title: string;
  subtitle: string;
  labels: readonly string[];
  isSim?: boolean;
  join: Action<[displayName: string]>;
  children?: ReactNode;
}

/** Previews what a code opens, with the user's name filled in, so that one tap joins. */
export function JoinForm({ title, subtitle, labels, isSim = false, join, children }: JoinFormProps): ReactNode {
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
            label={`Join ${title}`}
            isPending={join.isPending}
            onPress={handleSubmit(({ displayName }) => join.run(displayName))}
          />
        </>
      }
    >
      <Card padding={0}>
        <Stack gap={1.5} style={styles.summary}>
          <Stack>
            <Text variant="title" color="onHeader">
              {title}
            </Text>
            <Text variant="detail" color="onHeaderMuted">
              {subtitle}
            </Text>
          </Stack>
          <Row gap={0.75} isWrapping>
            {isSim && <SimMark />}
            {labels.map((label) => (
              <Badge key={label} tone="onHeader" label={label} />
            ))}
          </Row>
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
