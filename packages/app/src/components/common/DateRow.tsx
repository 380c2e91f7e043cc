import { formatCalendarDate, toCalendarDate } from "@turncard/lib/text/dates";
import { type ReactNode, useState } from "react";
import { useServices } from "@/hooks/useServices";
import { ListRow } from "@/ui/ListRow";
import { Text } from "@/ui/Text";

interface DateRowProps {
  /** `YYYY-MM-DD`, or null when none is chosen. */
  date: string | null;
  onChange(date: string): void;
}

/** A list row that opens the platform's date picker. */
export function DateRow({ date, onChange }: DateRowProps): ReactNode {
  const { DatePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handlePick(pickedDate: string): void {
    setIsPickerOpen(false);
    onChange(pickedDate);
  }

  return (
    <>
      <ListRow
        icon="calendar-outline"
        title="Date"
        trailing={<Text color="muted">{date ? formatCalendarDate(date) : "Not set"}</Text>}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePicker
          date={date ?? toCalendarDate(new Date())}
          onPick={handlePick}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
