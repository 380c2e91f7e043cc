import { mdiGolf } from "@mdi/js";
import type { ReactNode } from "react";
import { MessageLayout } from "../components/layout/MessageLayout";

export function NotFoundPage(): ReactNode {
  return (
    <MessageLayout
      iconPath={mdiGolf}
      title="No outing at this link"
      message="The link may be cut short, or the outing was deleted. Ask your captain to share it again."
    />
  );
}
