import { buildOuting } from "@turncard/lib/testing/buildDocuments";
import { expect, test } from "vitest";
import { createPublicBoard } from "./createPublicBoard";
import { renderPage } from "./renderPage";

function renderBoardPage(name: string, webUrl = "https://golf.example"): string {
  const board = createPublicBoard({ outing: buildOuting({ name }), entries: [], scoresByEntryId: new Map() });
  return renderPage("<head><!--page-head--></head>", { kind: "board", shareToken: "token", board }, webUrl);
}

test.each([
  ["https://golf.example", "/"],
  ["https://functions.example/web", "/web/"],
])("sets the base path of %s to %s", (webUrl, expectedPath) => {
  expect(renderBoardPage("Skins", webUrl)).toContain(`<base href="${expectedPath}">`);
});

test("escapes markup in the link preview's title", () => {
  expect(renderBoardPage('"><b>A & B')).toContain(
    '<meta property="og:title" content="&quot;&gt;&lt;b&gt;A &amp; B · Leaderboard">',
  );
});

test("does not let a name close the data element", () => {
  expect(renderBoardPage("</script>").match(/<\/script>/g)).toHaveLength(1);
});

test("keeps a replacement pattern in a name as text", () => {
  expect(renderBoardPage("Big $$ Open")).toContain("<title>Big $$ Open · Leaderboard</title>");
});
