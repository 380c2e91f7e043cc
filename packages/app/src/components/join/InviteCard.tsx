import { LIGHT_COLORS } from "@turncard/lib/design/tokens";
import { buildJoinLink } from "@turncard/lib/join/joinCode";
import type { ReactNode } from "react";
import { Share } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { StyleSheet } from "react-native-unistyles";
import { useServices } from "@/hooks/useServices";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { copyText } from "@/ui/copyText";
import { Row } from "@/ui/Row";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";

const QR_CODE_SIZE = 168;

interface InviteCardProps {
  /** The outing's or trip's name. */
  eventName: string;
  code: string;
}

/** A join code with its QR code, Copy and Share. */
export function InviteCard({ eventName, code }: InviteCardProps): ReactNode {
  const joinLink = buildJoinLink(useServices().webUrl, code);

  return (
    <Card background="header" gap={2}>
      <Stack>
        <Text variant="overline" color="accent" align="center">
          Join code
        </Text>
        <Text
          variant="numberHero"
          color="onHeader"
          align="center"
          aria-label={`Code ${[...code].join(" ")}`}
          allowFontScaling={false}
          selectable
          style={styles.code}
        >
          {code}
        </Text>
      </Stack>
      <Card background="paper" accessible role="img" aria-label="QR code of the join link" style={styles.qrCode}>
        <QRCode value={joinLink} size={QR_CODE_SIZE} color={LIGHT_COLORS.ink} />
      </Card>
      <Text variant="detail" color="onHeaderMuted" align="center">
        Players scan this with their camera, or type the code in Turncard.
      </Text>
      <Row>
        <Button
          variant="plainOnHeader"
          icon="content-copy"
          label="Copy"
          onPress={() => copyText(code, "Code copied")}
          style={styles.button}
        />
        <Button
          variant="accent"
          icon="share-variant-outline"
          label="Share"
          onPress={() => Share.share({ message: `Join ${eventName} on Turncard with code ${code}: ${joinLink}` })}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  code: { letterSpacing: theme.getSpacing(0.5) },
  qrCode: { alignSelf: "center" },
  button: { flex: 1 },
}));
