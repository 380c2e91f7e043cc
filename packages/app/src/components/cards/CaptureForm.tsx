import type { FoursomeProgress } from "@turncard/lib/scoring/foursomes";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { FoursomePicker } from "@/components/scoring/FoursomePicker";
import { useAction } from "@/hooks/useAction";
import { useCardCapture } from "@/hooks/useCardCapture";
import { useOpenOuting } from "@/hooks/useOpenOuting";
import { useServices } from "@/hooks/useServices";
import type { OutingState } from "@/stores/outingState";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { EmptyState } from "@/ui/EmptyState";
import { ErrorBanner } from "@/ui/ErrorBanner";
import { ListGroup } from "@/ui/ListGroup";
import { ListRow } from "@/ui/ListRow";
import { ScreenBody } from "@/ui/ScreenBody";
import { Text } from "@/ui/Text";
import { showToast } from "@/ui/Toast";
import { FramingIllustration } from "./FramingIllustration";

interface CaptureFormProps {
  state: OutingState;
  foursome: FoursomeProgress;
  onSelectFoursome(foursome: number): void;
}

export function CaptureForm({ state, foursome: { foursome }, onSelectFoursome }: CaptureFormProps): ReactNode {
  const outingId = state.outing.id;
  const openOuting = useOpenOuting();
  const { imagePicker } = useServices();
  const openSettings = useAction(imagePicker.openSettings, showToast);
  const capturePhoto = useCardCapture({ outingId, foursome });

  const galleryButton = (
    <Button
      variant="plain"
      icon="image-outline"
      label="Choose from library"
      isDisabled={capturePhoto.isPending}
      onPress={() => capturePhoto.run("gallery")}
    />
  );

  async function handleOpenSettings(): Promise<void> {
    await openSettings.run();
    capturePhoto.clearError();
  }

  if (capturePhoto.errorCode === "cameraDenied") {
    return (
      <ScreenBody
        footer={
          <>
            <Button icon="cog-outline" label="Open Settings" onPress={handleOpenSettings} />
            <Button
              variant="secondary"
              icon="pencil-outline"
              label="Use Manual Card"
              onPress={() => openOuting(outingId, { screen: "Score", params: { foursome } })}
            />
            {galleryButton}
          </>
        }
      >
        <EmptyState
          icon="camera-off-outline"
          title="The camera is off"
          message={capturePhoto.errorMessage ?? undefined}
        />
      </ScreenBody>
    );
  }

  return (
    <ScreenBody
      footer={
        <>
          <ErrorBanner message={capturePhoto.errorMessage} />
          <Button
            icon="camera-outline"
            label="Take photo"
            isPending={capturePhoto.isPending}
            onPress={() => capturePhoto.run("camera")}
          />
          {galleryButton}
        </>
      }
    >
      {state.isCaptain && state.foursomes.length > 1 && (
        <FoursomePicker
          title="Whose card is it?"
          foursomes={state.foursomes}
          selectedFoursome={foursome}
          onSelect={onSelectFoursome}
        />
      )}
      <Card background="header" gap={0.5} style={styles.hero}>
        <FramingIllustration />
        <Text variant="heading" color="onHeader" align="center">
          Fill the frame
        </Text>
        <Text variant="detail" color="onHeaderMuted" align="center">
          One photo posts the whole foursome.
        </Text>
      </Card>
      <ListGroup>
        <ListRow
          icon="white-balance-sunny"
          title="Lay it flat in good light"
          subtitle="Keep your shadow off the scores."
        />
        <ListRow icon="table-large" title="Show names and pars" subtitle="They mark each row and hole." />
      </ListGroup>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({ hero: { flexGrow: 1, justifyContent: "center" } });
