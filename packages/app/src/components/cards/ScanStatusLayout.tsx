import type { Scan } from "@turncard/lib/review/scans";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { useRootNavigation } from "@/navigators/rootStack";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Row } from "@/ui/Row";
import { ScreenBody } from "@/ui/ScreenBody";
import { Text } from "@/ui/Text";
import { PhotoFrame } from "./PhotoFrame";
import { ScanLine } from "./ScanLine";

interface ScanStatusLayoutProps {
  scan: Scan;
  /** An icon or a spinner. */
  indicator: ReactNode;
  title: string;
  message: string;
  primaryAction?: ReactNode;
  children?: ReactNode;
}

/** The photo of a card that has no reading yet, its status, and manual entry as the way out. */
export function ScanStatusLayout({
  scan,
  indicator,
  title,
  message,
  primaryAction,
  children,
}: ScanStatusLayoutProps): ReactNode {
  const navigation = useRootNavigation();
  const { outingId, cardId, stage } = scan;
  return (
    <ScreenBody
      footer={
        <>
          {primaryAction}
          <Button
            variant={primaryAction ? "secondary" : "plain"}
            icon="pencil-outline"
            label="Type the scores"
            onPress={() => navigation.navigate("TypeFromPhoto", { outingId, cardId })}
          />
        </>
      }
    >
      <PhotoFrame card={scan} style={styles.photo}>
        {stage.name === "reading" && <ScanLine />}
      </PhotoFrame>
      <Card gap={1} aria-live="polite">
        <Row gap={1.5}>
          {indicator}
          <Text variant="heading" style={styles.title}>
            {title}
          </Text>
        </Row>
        {children}
        <Text variant="detail" color="muted">
          {message}
        </Text>
      </Card>
    </ScreenBody>
  );
}

const styles = StyleSheet.create((theme) => ({
  photo: { flex: 1, minHeight: theme.getSpacing(20) },
  title: { flex: 1 },
}));
