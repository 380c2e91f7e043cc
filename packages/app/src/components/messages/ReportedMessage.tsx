import { deleteMessageCallable, dismissReportCallable } from "@turncard/lib/callables/messages";
import type { EventScope } from "@turncard/lib/schema/eventScope";
import type { Message } from "@turncard/lib/schema/message";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { useAction } from "@/hooks/useAction";
import { confirmMessageDeletion } from "@/hooks/useMessageActions";
import { useSession } from "@/hooks/useSession";
import { Button } from "@/ui/Button";
import { ErrorBanner } from "@/ui/ErrorBanner";
import { Row } from "@/ui/Row";
import { Stack } from "@/ui/Stack";
import { MessageQuote } from "./MessageQuote";

interface ReportedMessageProps {
  scope: EventScope;
  message: Message;
}

export function ReportedMessage({ scope, message }: ReportedMessageProps): ReactNode {
  const { callFunction } = useSession();
  const request = { scope, messageId: message.id };
  const keepMessage = useAction(() => callFunction(dismissReportCallable, request));
  const deleteMessage = useAction(async () => {
    if (await confirmMessageDeletion({ isSent: true })) await callFunction(deleteMessageCallable, request);
  });

  return (
    <Stack gap={1}>
      <MessageQuote message={message} />
      <ErrorBanner message={keepMessage.errorMessage ?? deleteMessage.errorMessage} />
      <Row>
        <Button
          isCompact
          variant="secondary"
          label="Keep it"
          isPending={keepMessage.isPending}
          onPress={keepMessage.run}
          style={styles.button}
        />
        <Button
          isCompact
          variant="danger"
          label="Delete it"
          isPending={deleteMessage.isPending}
          onPress={deleteMessage.run}
          style={styles.button}
        />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
