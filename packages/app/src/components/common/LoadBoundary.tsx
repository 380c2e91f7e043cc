import type { ReactNode } from "react";
import type { LiveData } from "@/hooks/useLiveData";
import { ScreenBody } from "@/ui/ScreenBody";
import { Skeleton } from "@/ui/Skeleton";
import { LoadFailure } from "./LoadFailure";

interface LoadBoundaryProps<Value> {
  data: LiveData<Value>;
  children(value: Value): ReactNode;
}

/** Renders a screen's body once `data` has a value, and the loading, error or offline state until then. */
export function LoadBoundary<Value>({ data, children }: LoadBoundaryProps<Value>): ReactNode {
  if (data.value !== undefined) return children(data.value);
  return <ScreenBody>{data.errorCode || data.isOffline ? <LoadFailure data={data} /> : <Skeleton />}</ScreenBody>;
}
