import type { Outing } from "@turncard/lib/schema/outing";
import { formatCalendarDate } from "@turncard/lib/text/dates";
import { formatCount, joinDetails } from "@turncard/lib/text/phrases";
import type { ReactNode } from "react";
import { useOpenOuting } from "@/hooks/useOpenOuting";
import { ListRow } from "@/ui/ListRow";
import { SimMark } from "@/ui/SimMark";

interface OutingRowProps {
  outing: Outing;
}

export function OutingRow({ outing }: OutingRowProps): ReactNode {
  const openOuting = useOpenOuting();
  return (
    <ListRow
      icon={outing.status === "finished" ? "flag-checkered" : "golf-tee"}
      title={outing.name}
      subtitle={joinDetails(
        formatCalendarDate(outing.date),
        outing.course.name,
        formatCount(outing.playerCount, "player"),
      )}
      trailing={outing.isSim && <SimMark />}
      onPress={() => openOuting(outing.id)}
    />
  );
}
