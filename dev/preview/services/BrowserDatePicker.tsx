import { type ReactNode, useState } from "react";
import type { DatePickerProps } from "@/services/appServices";
import { Button } from "@/ui/Button";
import { Sheet } from "@/ui/Sheet";

/** Stands in for @react-native-community/datetimepicker. */
export function BrowserDatePicker({ date, onPick, onCancel }: DatePickerProps): ReactNode {
  const [selectedDate, setSelectedDate] = useState(date);
  return (
    <Sheet title="Pick a date" onClose={onCancel}>
      <input
        type="date"
        aria-label="Calendar date"
        defaultValue={date}
        onChange={(event) => setSelectedDate(event.target.value)}
        style={{ padding: 12, font: "17px Barlow_400Regular" }}
      />
      <Button label="Done" isDisabled={selectedDate === ""} onPress={() => onPick(selectedDate)} />
    </Sheet>
  );
}
