import { foursomeNumberSchema, idSchema } from "@turncard/lib/schema/primitives";
import { useEffect, useEffectEvent } from "react";
import { z } from "zod";
import { useStore } from "zustand";
import { useRootNavigation } from "@/navigators/rootStack";
import type { ImageSource } from "@/services/cardServices";
import { defineUserStore } from "@/stores/defineUserStore";
import { showToast } from "@/ui/Toast";
import { type Action, useAction } from "./useAction";
import { useOpenOuting } from "./useOpenOuting";
import { useScanActions } from "./useScanActions";
import { useServices } from "./useServices";
import { useSession } from "./useSession";

const captureTargetSchema = z.object({ outingId: idSchema, foursome: foursomeNumberSchema });
type CaptureTarget = z.infer<typeof captureTargetSchema>;

/** `target` is set while the camera or the gallery is open, when Android may destroy the app's activity. */
const getCaptureStore = defineUserStore("cardCapture", z.object({ target: captureTargetSchema.nullable() }), {
  target: null,
});

/** Returns the action that takes or chooses a photo of `target`'s card, queues it and opens Review. */
export function useCardCapture(target: CaptureTarget): Action<[source: ImageSource]> {
  const navigation = useRootNavigation();
  const { imagePicker } = useServices();
  const { startScan } = useScanActions();
  const store = getCaptureStore(useSession());

  return useAction(async (source: ImageSource) => {
    store.setState({ target });
    const uri = await imagePicker.pickImage(source, "card").finally(() => store.setState({ target: null }));
    if (uri !== null) navigation.replace("Review", await startScan({ ...target, uri }));
  });
}

/** Completes a capture that the destruction of the app's activity interrupted. Call it once a session. */
export function useResumeCardCapture(): void {
  const navigation = useRootNavigation();
  const openOuting = useOpenOuting();
  const { imagePicker } = useServices();
  const { startScan } = useScanActions();
  const store = getCaptureStore(useSession());
  const isHydrated = useStore(store, (state) => state.isHydrated);

  const resumeAction = useAction(async () => {
    const { target } = store.getState();
    if (!target) return;
    store.setState({ target: null });
    const uri = await imagePicker.recoverImage("card");
    if (uri === null) return;
    const cardKey = await startScan({ ...target, uri });
    openOuting(target.outingId);
    navigation.navigate("Review", cardKey);
  }, showToast);
  const resumeCapture = useEffectEvent(resumeAction.run);

  useEffect(() => {
    if (isHydrated) void resumeCapture();
  }, [isHydrated]);
}
