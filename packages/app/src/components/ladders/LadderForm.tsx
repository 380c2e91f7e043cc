import { zodResolver } from "@hookform/resolvers/zod";
import {
  createLadderCallable,
  deleteLadderCallable,
  type LadderFormValues,
  ladderFormSchema,
  updateLadderCallable,
} from "@turncard/lib/callables/ladders";
import type { Ladder } from "@turncard/lib/schema/ladder";
import type { LinkedMember } from "@turncard/lib/schema/linkedMember";
import { randomUUID } from "expo-crypto";
import { type ReactNode, useState } from "react";
import { useController, useForm } from "react-hook-form";
import { StyleSheet } from "react-native-unistyles";
import { DeleteButton } from "@/components/competitions/DeleteButton";
import { useAction } from "@/hooks/useAction";
import { useDiscardConfirmation } from "@/hooks/useDiscardConfirmation";
import { useSession } from "@/hooks/useSession";
import { useRootNavigation } from "@/navigators/rootStack";
import { Button } from "@/ui/Button";
import { ErrorBanner } from "@/ui/ErrorBanner";
import { FormTextField } from "@/ui/FormTextField";
import { ScreenBody } from "@/ui/ScreenBody";
import { Section } from "@/ui/Section";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { RungOrderEditor } from "./RungOrderEditor";

interface LadderFormProps {
  groupId: string;
  /** Null creates a ladder. */
  ladder: Ladder | null;
  candidates: readonly LinkedMember[];
}

export function LadderForm({ groupId, ladder, candidates }: LadderFormProps): ReactNode {
  const navigation = useRootNavigation();
  const { callFunction } = useSession();
  const [key] = useState(() => ({ groupId, ladderId: ladder?.id ?? randomUUID() }));
  const [baseMemberIds] = useState(() => (ladder?.rungs ?? candidates).map(({ memberId }) => memberId));
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(ladderFormSchema),
    defaultValues: { name: ladder?.name ?? `${new Date().getFullYear()} Ladder`, memberIds: baseMemberIds },
  });
  const memberIds = useController({ control, name: "memberIds" });
  useDiscardConfirmation(formState.isDirty);

  const saveLadder = useAction(async (values: LadderFormValues) => {
    if (ladder) await callFunction(updateLadderCallable, { ...key, ...values, baseMemberIds });
    else await callFunction(createLadderCallable, { ...key, ...values });
    navigation.popTo("Ladder", key);
  });

  return (
    <ScreenBody
      isScrollable={false}
      footer={
        <>
          <ErrorBanner message={memberIds.fieldState.error?.message ?? saveLadder.errorMessage} />
          <Button
            label={ladder ? "Save ladder" : "Create ladder"}
            isPending={saveLadder.isPending}
            onPress={handleSubmit((values) => saveLadder.run(values))}
          />
        </>
      }
    >
      <RungOrderEditor
        candidates={candidates}
        memberIds={memberIds.field.value}
        onChange={memberIds.field.onChange}
        header={
          <Stack gap={1.5} style={styles.header}>
            <FormTextField
              control={control}
              name="name"
              label="Ladder name"
              autoCapitalize="words"
              returnKeyType="done"
            />
            <Section title="Rungs">
              <Text variant="detail" color="muted">
                {ladder
                  ? "Separating two players calls off the challenge between them."
                  : "Lowest handicap starts on top. Anyone who joins later starts last."}
              </Text>
            </Section>
          </Stack>
        }
        footer={
          ladder && (
            <DeleteButton
              noun="ladder"
              consequence="Its rungs, matches and champions will be gone for everyone."
              onDelete={() => callFunction(deleteLadderCallable, key)}
            />
          )
        }
      />
    </ScreenBody>
  );
}

const styles = StyleSheet.create((theme) => ({ header: { marginBottom: theme.getSpacing(1.5) } }));
