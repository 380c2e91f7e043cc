import type { BoardView } from "@turncard/lib/scoring/standings";
import { BOARD_VIEW_LABELS } from "@turncard/lib/text/standings";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useServices } from "@/hooks/useServices";
import { Row } from "@/ui/Row";
import { SegmentedControl } from "@/ui/SegmentedControl";
import { Stack } from "@/ui/Stack";

const BOARD_VIEWS: BoardView[] = ["gross", "net"];
const PAGE_OPTIONS = BOARD_VIEWS.map((view, index) => ({ value: index, label: BOARD_VIEW_LABELS[view] }));

interface BoardViewPagerProps {
  /** Controls beside the Gross and Net tabs. */
  trailing?: ReactNode;
  /** Content between the tabs and the pages. */
  accessory?: ReactNode;
  renderPage(view: BoardView): ReactNode;
}

/** Gross and net as two pages, changed by tab or by swipe. It opens on net, which the money follows. */
export function BoardViewPager({ trailing, accessory, renderPage }: BoardViewPagerProps): ReactNode {
  const { Pager } = useServices();
  const [pageIndex, setPageIndex] = useState(BOARD_VIEWS.indexOf("net"));
  return (
    <>
      <Stack gap={1} style={styles.controls}>
        <Row>
          <SegmentedControl options={PAGE_OPTIONS} value={pageIndex} onChange={setPageIndex} style={styles.tabs} />
          {trailing}
        </Row>
        {accessory}
      </Stack>
      <Pager pageIndex={pageIndex} onPageChange={setPageIndex}>
        {BOARD_VIEWS.map((view, index) => (
          <View key={view} aria-hidden={index !== pageIndex} collapsable={false} style={styles.page}>
            {renderPage(view)}
          </View>
        ))}
      </Pager>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  controls: { paddingHorizontal: theme.getSpacing(1.5), paddingVertical: theme.getSpacing(1) },
  tabs: { flex: 1 },
  page: { width: "100%", height: "100%", paddingHorizontal: theme.getSpacing(1.5) },
}));
