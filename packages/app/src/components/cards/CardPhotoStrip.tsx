import { formatTimeOfDay } from "@turncard/lib/text/dates";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { getEntryCardsSource } from "@/api/cardSources";
import { useLiveData } from "@/hooks/useLiveData";
import { useScans } from "@/hooks/useScans";
import { useRootNavigation } from "@/navigators/rootStack";
import type { OutingState } from "@/stores/outingState";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";
import { PhotoFrame } from "./PhotoFrame";

interface CardPhotoStripProps {
  state: OutingState;
  entryId: string;
}

/** Thumbnails of every photo that was confirmed for an entry, whatever has been corrected since. */
export function CardPhotoStrip({ state: { outing }, entryId }: CardPhotoStripProps): ReactNode {
  const navigation = useRootNavigation();
  const cards = useLiveData(getEntryCardsSource(outing.id, entryId));
  const scans = useScans(outing.id, cards.value).filter(({ entryIds }) => entryIds.includes(entryId));
  if (scans.length === 0) return null;

  return (
    <Section title="Card photos">
      <Row isWrapping>
        {scans.map(({ outingId, cardId, takenAt }) => (
          <Touchable
            key={cardId}
            aria-label={`Card photo from ${formatTimeOfDay(takenAt)}`}
            onPress={() => navigation.navigate("CardPhoto", { outingId, cardId })}
            style={styles.item}
          >
            <PhotoFrame card={{ outingId, cardId }} isThumbnail style={styles.thumbnail} />
            <Text variant="caption" color="muted" align="center">
              {formatTimeOfDay(takenAt)}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create((theme) => ({
  item: { gap: theme.getSpacing(0.5) },
  thumbnail: { width: theme.getSpacing(14), height: theme.getSpacing(10) },
}));
