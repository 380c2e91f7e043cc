import "./styles.css";
import { PAGE_DATA_ELEMENT_ID, type PageData } from "@turncard/lib/web/publicPages";
import { StrictMode } from "react";
import { createRoot } from "react-dom/client";
import { App } from "./App";

const CRASH_RELOAD_DELAY_MS = 10_000;

function getElement(id: string): HTMLElement {
  const element = document.getElementById(id);
  if (!element) throw new Error(`the page has no element with id "${id}"`);
  return element;
}

/** An unattended TV can outlast a deployment that changes the board's format. A reload fetches the matching script. */
function reloadAfterCrash(error: unknown): void {
  reportError(error);
  setTimeout(() => location.reload(), CRASH_RELOAD_DELAY_MS);
}

const page: PageData = JSON.parse(getElement(PAGE_DATA_ELEMENT_ID).textContent);

createRoot(getElement("root"), { onUncaughtError: reloadAfterCrash }).render(
  <StrictMode>
    <App page={page} />
  </StrictMode>,
);
