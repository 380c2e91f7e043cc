import { mdiFullscreen, mdiSwapHorizontal } from "@mdi/js";
import type { BoardView } from "@turncard/lib/scoring/standings";
import type { ReactNode } from "react";
import { useIsPointerActive } from "../../hooks/useIsPointerActive";
import { Icon } from "../../ui/Icon";

const CONTROL_CLASS_NAME = "flex min-h-touch items-center gap-[0.4em] rounded-full px-[1em] py-3";

interface TvControlsProps {
  view: BoardView;
  onViewChange(view: BoardView): void;
}

/** Shown only while someone moves the pointer or focuses a control, so that an unattended screen stays clear. */
export function TvControls({ view, onViewChange }: TvControlsProps): ReactNode {
  const isPointerActive = useIsPointerActive();
  const otherView: BoardView = view === "net" ? "gross" : "net";
  return (
    <div
      className={`fixed inset-x-0 bottom-4 mx-auto flex w-fit rounded-full bg-paper text-[max(1.25rem,16px)] font-semibold text-ink shadow-lg transition-opacity has-focus-visible:opacity-100 ${isPointerActive ? "" : "opacity-0"}`}
    >
      <button type="button" onClick={() => onViewChange(otherView)} className={CONTROL_CLASS_NAME}>
        <Icon path={mdiSwapHorizontal} />
        Show {otherView}
      </button>
      {document.fullscreenEnabled && (
        <button
          type="button"
          onClick={() => document.documentElement.requestFullscreen()}
          className={`${CONTROL_CLASS_NAME} in-[:fullscreen]:hidden`}
        >
          <Icon path={mdiFullscreen} />
          Full screen
        </button>
      )}
    </div>
  );
}
