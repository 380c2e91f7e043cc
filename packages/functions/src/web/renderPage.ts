import { FORMAT_LABELS } from "@turncard/lib/text/labels";
import { formatCount, joinDetails } from "@turncard/lib/text/phrases";
import { OUTING_PAGE_NAMES, PAGE_DATA_ELEMENT_ID, type PageData } from "@turncard/lib/web/publicPages";
import { escape as escapeHtml } from "es-toolkit";

const HEAD_PLACEHOLDER = "<!--page-head-->";

function describePage(page: PageData): { title: string; description: string } {
  if (page.kind === "notFound") return { title: "Link not found", description: "Ask your captain for a new link." };
  if (page.kind === "join") {
    return { title: "You're invited to play", description: `Join in Turncard with code ${page.code}.` };
  }
  const { kind, board } = page;
  if (!board) return { title: OUTING_PAGE_NAMES[kind], description: "Follow the round live on Turncard." };
  return {
    title: joinDetails(board.name, OUTING_PAGE_NAMES[kind]),
    description: joinDetails(
      board.courseName,
      board.isSim && "SIM",
      FORMAT_LABELS[board.format],
      formatCount(board.players.length, "player"),
    ),
  };
}

/** Fills the built `index.html` with the base path of `webUrl`, the link preview's tags and the page's data. */
export function renderPage(template: string, page: PageData, webUrl: string): string {
  const baseUrl = new URL(`${webUrl}/`);
  const { title, description } = describePage(page);
  // An unescaped `<` could close the script element.
  const json = JSON.stringify(page).replaceAll("<", "\\u003c");
  const head = `<base href="${escapeHtml(baseUrl.pathname)}">
    <title>${escapeHtml(title)}</title>
    <meta name="description" content="${escapeHtml(description)}">
    <meta property="og:title" content="${escapeHtml(title)}">
    <meta property="og:description" content="${escapeHtml(description)}">
    <meta property="og:image" content="${escapeHtml(new URL("icon.png", baseUrl).href)}">
    <script type="application/json" id="${PAGE_DATA_ELEMENT_ID}">${json}</script>`;
  // A replacement string would interpret `$&` in a name.
  return template.replace(HEAD_PLACEHOLDER, () => head);
}
