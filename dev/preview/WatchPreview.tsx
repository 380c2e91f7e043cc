import { type ReactNode, useEffect, useImperativeHandle, useState } from "react";
import { View } from "react-native";
import type { PagerViewProps } from "../../packages/watch/src/components/PageSwiper";
import { WatchApp } from "../../packages/watch/src/WatchApp";
import { BrowserPager } from "./services/BrowserPager";
import { PREVIEW_TRANSPORTS, useWatchConnection } from "./services/createPreviewWatchServices";

function BrowserPagerView({ ref, style, onPageSelected, children }: PagerViewProps): ReactNode {
  const [pageIndex, setPageIndex] = useState(0);
  useImperativeHandle(ref, () => ({ setPage: setPageIndex }), []);
  useEffect(() => onPageSelected({ nativeEvent: { position: pageIndex } }), [pageIndex, onPageSelected]);

  return (
    <View style={style}>
      <BrowserPager pageIndex={pageIndex} onPageChange={setPageIndex}>
        {children}
      </BrowserPager>
    </View>
  );
}

/** The watch app on a round face, with controls for its connection, its size and a restart. */
export function WatchPreview(): ReactNode {
  const { isConnected } = useWatchConnection();
  const [isLarge, setIsLarge] = useState(true);
  const [startCount, setStartCount] = useState(0);
  const diameter = isLarge ? 227 : 192;
  return (
    <aside className="watch">
      <section aria-label="Watch face" style={{ width: diameter, height: diameter }}>
        <WatchApp key={startCount} transport={PREVIEW_TRANSPORTS.watch} Pager={BrowserPagerView} diameter={diameter} />
      </section>
      <label>
        <input
          type="checkbox"
          checked={isConnected}
          onChange={() => useWatchConnection.setState({ isConnected: !isConnected })}
        />{" "}
        Connected to the phone
      </label>
      <label>
        <input type="checkbox" checked={isLarge} onChange={() => setIsLarge(!isLarge)} /> Large face
      </label>
      <button type="button" onClick={() => setStartCount(startCount + 1)}>
        Restart the watch
      </button>
    </aside>
  );
}
