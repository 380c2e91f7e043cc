import {
  buildPublicLink,
  OUTING_PAGE_KINDS,
  OUTING_PAGE_NAMES,
  type OutingPageKind,
} from "@turncard/lib/web/publicPages";
import type { ReactNode } from "react";
import { Share } from "react-native";
import { useServices } from "@/hooks/useServices";
import type { OutingState } from "@/stores/outingState";
import { copyText } from "@/ui/copyText";
import type { IconName } from "@/ui/Icon";
import { IconButton } from "@/ui/IconButton";
import { ListGroup } from "@/ui/ListGroup";
import { ListRow } from "@/ui/ListRow";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";

const ROW_PROPS_BY_KIND: Record<OutingPageKind, { icon: IconName; subtitle: string }> = {
  board: { icon: "format-list-numbered", subtitle: "For friends and family" },
  tv: { icon: "television", subtitle: "For the big screen" },
  sponsors: { icon: "handshake-outline", subtitle: "A page of thanks" },
};

interface PublicLinksProps {
  state: OutingState;
}

export function PublicLinks({ state: { outing } }: PublicLinksProps): ReactNode {
  const { webUrl } = useServices();

  function renderRow(kind: OutingPageKind): ReactNode {
    const pageName = OUTING_PAGE_NAMES[kind];
    const link = buildPublicLink(webUrl, kind, outing.shareToken);
    return (
      <ListRow
        key={kind}
        title={pageName}
        {...ROW_PROPS_BY_KIND[kind]}
        trailing={
          <Row gap={0}>
            <IconButton
              icon="content-copy"
              color="brand"
              accessibilityLabel={`Copy ${pageName} link`}
              onPress={() => copyText(link, "Link copied")}
            />
            <IconButton
              icon="share-variant-outline"
              color="brand"
              accessibilityLabel={`Share ${pageName} link`}
              onPress={() => Share.share({ message: `${outing.name} · ${pageName}: ${link}` })}
            />
          </Row>
        }
      />
    );
  }

  return (
    <Section title="Links for watching">
      <ListGroup>{OUTING_PAGE_KINDS.map(renderRow)}</ListGroup>
      <Text variant="caption" color="muted">
        Anyone with a link sees names, scores, the notice and sponsors, with no app or account. They never see the money
        or the join code.
      </Text>
    </Section>
  );
}
