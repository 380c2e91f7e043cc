import { mdiCheck, mdiContentCopy, mdiGolfTee } from "@mdi/js";
import { APP_URL_SCHEME } from "@turncard/lib/join/joinCode";
import { type ReactNode, useState } from "react";
import { MessageLayout } from "../components/layout/MessageLayout";
import { Icon } from "../ui/Icon";

const BUTTON_CLASS_NAME = "flex min-h-13 w-full items-center justify-center gap-2 rounded-card font-semibold";

const COPY_LABELS = { idle: "Copy code", copied: "Code copied", failed: "Select the code to copy it" };

interface JoinPageProps {
  code: string;
}

export function JoinPage({ code }: JoinPageProps): ReactNode {
  const [copyStatus, setCopyStatus] = useState<keyof typeof COPY_LABELS>("idle");

  async function copyCode(): Promise<void> {
    try {
      await navigator.clipboard.writeText(code);
      setCopyStatus("copied");
    } catch {
      setCopyStatus("failed");
    }
  }

  return (
    <MessageLayout iconPath={mdiGolfTee} title="You're invited to play" message="Open Turncard to take your spot.">
      <div className="my-6 w-full rounded-card bg-header-control py-4">
        <p className="font-overline text-xs text-accent">Join code</p>
        <p className="font-number text-5xl leading-tight tracking-widest select-all">{code}</p>
      </div>
      {/* A link and not a redirect, which shows an error on a phone without the app. */}
      <a href={`${APP_URL_SCHEME}://join/${code}`} className={`${BUTTON_CLASS_NAME} bg-accent text-on-accent`}>
        Open in Turncard
      </a>
      <button type="button" aria-live="polite" onClick={copyCode} className={`${BUTTON_CLASS_NAME} mt-1`}>
        <Icon path={copyStatus === "copied" ? mdiCheck : mdiContentCopy} />
        {COPY_LABELS[copyStatus]}
      </button>
      <p className="mt-3 text-detail text-pretty text-on-header-muted">
        New to Turncard? Install the app, tap Join with code and enter these six characters.
      </p>
    </MessageLayout>
  );
}
