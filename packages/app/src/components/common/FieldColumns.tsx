import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { Row } from "@/ui/Row";
import { Stack } from "@/ui/Stack";

interface FieldColumnsProps {
  children: [ReactNode, ReactNode];
}

/** Two fields side by side, aligned at the top so that an error under one does not move the other. */
export function FieldColumns({ children: [firstField, secondField] }: FieldColumnsProps): ReactNode {
  return (
    <Row gap={1.5} style={styles.row}>
      <Stack isFlexible>{firstField}</Stack>
      <Stack isFlexible>{secondField}</Stack>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: "flex-start" } });
