import type { ReactNode } from "react";
import type { LiveData } from "@/hooks/useLiveData";
import { Screen } from "@/ui/Screen";
import { ScreenHeader, type ScreenHeaderProps } from "@/ui/ScreenHeader";
import { LoadBoundary } from "./LoadBoundary";
import { OfflineBanner } from "./OfflineBanner";

interface LiveScreenProps<Value> extends Omit<ScreenHeaderProps, "children"> {
  data: LiveData<Value>;
  /** Returns the `ScreenBody`. */
  children(value: Value): ReactNode;
}

/** A screen with a header and the loading, error and offline states of `data`. */
export function LiveScreen<Value>({ data, children, ...headerProps }: LiveScreenProps<Value>): ReactNode {
  return (
    <Screen>
      <ScreenHeader {...headerProps} />
      {data.isOffline && data.value !== undefined && <OfflineBanner />}
      <LoadBoundary data={data}>{children}</LoadBoundary>
    </Screen>
  );
}
