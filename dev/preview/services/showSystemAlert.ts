import type { AlertText } from "@turncard/lib/alerts/alertText";
import { escape as escapeHtml } from "es-toolkit";

const DISPLAY_DURATION_MS = 8000;
const FRAME_ID = "system-alert";

const FRAME_STYLE = `position: absolute; z-index: 1000; height: 104px; margin: 8px; border: 0; border-radius: 20px;
  box-shadow: 0 8px 28px rgb(0 0 0 / 35%)`;

const CONTENT_STYLE = `
  body { margin: 0 }
  button { display: grid; align-content: center; gap: 2px; width: 100vw; height: 100vh; padding: 0 16px; border: 0;
    background: #f7f7f8; color: #111; font: 14px/18px system-ui; text-align: left; cursor: pointer }
  small { color: #5f6368; letter-spacing: 0.5px }
  b { overflow: hidden; text-overflow: ellipsis; white-space: nowrap }
  span { max-height: 36px; overflow: hidden }`;

/** Draws a notification over the preview phone. It is a separate document because it is no part of the app's screen. */
export function showSystemAlert({ title, body }: AlertText, onTap: () => void): void {
  const phone = document.querySelector(".phone") ?? document.body;
  const frame = document.createElement("iframe");
  frame.id = FRAME_ID;
  frame.title = "Notification";
  frame.style.cssText = `${FRAME_STYLE}; width: calc(min(100vw, ${phone.clientWidth}px) - 16px)`;
  frame.srcdoc = `<!doctype html><style>${CONTENT_STYLE}</style>
    <button onclick="frameElement.click()">
      <small>TURNCARD · now</small> <b>${escapeHtml(title)}</b> <span>${escapeHtml(body)}</span>
    </button>`;
  frame.addEventListener("click", () => {
    frame.hidden = true;
    onTap();
  });

  document.getElementById(FRAME_ID)?.remove();
  phone.append(frame);
  setTimeout(() => frame.remove(), DISPLAY_DURATION_MS);
}
