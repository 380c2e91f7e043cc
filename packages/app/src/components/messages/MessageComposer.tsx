import { LIMITS } from "@turncard/lib/limits";
import type { EventScope } from "@turncard/lib/schema/eventScope";
import { messageTextSchema } from "@turncard/lib/schema/message";
import { formatCount } from "@turncard/lib/text/phrases";
import { omit } from "es-toolkit";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useStore } from "zustand";
import { useAction } from "@/hooks/useAction";
import { useSendMessage } from "@/hooks/useSendMessage";
import { useSession } from "@/hooks/useSession";
import { getMessageStore } from "@/stores/messageStore";
import { playSelectionHaptic } from "@/ui/haptics";
import { IconButton } from "@/ui/IconButton";
import { TextField } from "@/ui/TextField";
import { showToast } from "@/ui/Toast";

/** The remaining length appears once it is this low. */
const COUNTER_THRESHOLD = 50;

interface MessageComposerProps {
  scope: EventScope;
}

/** The draft is stored, so it survives leaving the screen or the app. A long paste is kept whole and shown as too long. */
export function MessageComposer({ scope }: MessageComposerProps): ReactNode {
  const store = getMessageStore(useSession());
  const draft = useStore(store, (state) => state.draftByScopeId[scope.id] ?? "");
  const sendMessage = useSendMessage(scope);
  const sendDraft = useAction(async () => {
    store.setState((state) => ({ draftByScopeId: omit(state.draftByScopeId, [scope.id]) }));
    playSelectionHaptic();
    await sendMessage(draft);
  }, showToast);

  function setDraft(text: string): void {
    store.setState((state) => ({ draftByScopeId: { ...state.draftByScopeId, [scope.id]: text } }));
  }

  const { success: isValid, error } = messageTextSchema.safeParse(draft);
  const remainingLength = LIMITS.messageLength - draft.trim().length;
  return (
    <View style={styles.composer}>
      <TextField
        label="Message"
        isLabelHidden
        placeholder="Message everyone"
        multiline
        textAlignVertical="center"
        value={draft}
        onChangeText={setDraft}
        hint={remainingLength <= COUNTER_THRESHOLD ? `${formatCount(remainingLength, "character")} left` : undefined}
        errorMessage={
          remainingLength < 0 ? `${error?.issues[0]?.message} That's ${-remainingLength} too many.` : undefined
        }
        trailing={
          <View style={styles.send}>
            <IconButton
              icon="arrow-up"
              color="onBrand"
              background="brand"
              accessibilityLabel="Send"
              isDisabled={!isValid}
              onPress={sendDraft.run}
            />
          </View>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  composer: { paddingHorizontal: theme.getSpacing(1.5), paddingVertical: theme.getSpacing(1) },
  send: { alignSelf: "flex-end", padding: theme.getSpacing(0.5) },
}));
