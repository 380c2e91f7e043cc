import Clipboard from "@react-native-clipboard/clipboard";
import { extractJoinCode, JOIN_CODE_LENGTH } from "@turncard/lib/join/joinCode";
import type { ReactNode } from "react";
import { ListGroup } from "@/ui/ListGroup";
import { ListRow } from "@/ui/ListRow";
import { ScreenBody } from "@/ui/ScreenBody";
import { Text } from "@/ui/Text";
import { showToast } from "@/ui/Toast";

interface CodeSourcesProps {
  onPaste(code: string): void;
}

/** The ways to enter a code, shown until one is complete. */
export function CodeSources({ onPaste }: CodeSourcesProps): ReactNode {
  async function pasteCode(): Promise<void> {
    const code = extractJoinCode(await Clipboard.getString());
    if (code.length === JOIN_CODE_LENGTH) onPaste(code);
    else showToast("Copy the code or link first");
  }

  return (
    <ScreenBody>
      <Text variant="detail" color="muted" align="center">
        Six characters, for an outing or a trip.
      </Text>
      <ListGroup>
        <ListRow
          icon="content-paste"
          title="Paste a code or link"
          subtitle="From your captain's message"
          aria-label="Paste a code or link"
          onPress={pasteCode}
        />
      </ListGroup>
      <Text variant="caption" color="muted" align="center">
        Got a QR code? Point your camera app at it.
      </Text>
    </ScreenBody>
  );
}
