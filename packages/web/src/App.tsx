import type { PageData } from "@turncard/lib/web/publicPages";
import type { ReactNode } from "react";
import { JoinPage } from "./pages/JoinPage";
import { NotFoundPage } from "./pages/NotFoundPage";
import { OutingPage } from "./pages/OutingPage";

interface AppProps {
  page: PageData;
}

export function App({ page }: AppProps): ReactNode {
  if (page.kind === "notFound") return <NotFoundPage />;
  if (page.kind === "join") return <JoinPage code={page.code} />;
  return <OutingPage page={page} />;
}
