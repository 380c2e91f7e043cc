import DateTimePicker from "@react-native-community/datetimepicker";
import { parseCalendarDate, toCalendarDate } from "@turncard/lib/text/dates";
import { type ReactNode, useState } from "react";
import { useUnistyles } from "react-native-unistyles";
import type { DatePickerProps } from "@/services/appServices";
import { Button } from "@/ui/Button";
import { Sheet } from "@/ui/Sheet";

/** The system's inline calendar, in a sheet. */
export function IosDatePicker({ date, onPick, onCancel }: DatePickerProps): ReactNode {
  const { theme } = useUnistyles();
  const [selectedDate, setSelectedDate] = useState(() => parseCalendarDate(date));

  return (
    <Sheet title="Pick a date" onClose={onCancel}>
      <DateTimePicker
        value={selectedDate}
        display="inline"
        accentColor={theme.colors.brand}
        onValueChange={(_event, pickedDate) => setSelectedDate(pickedDate)}
        style={{ alignSelf: "center" }}
      />
      <Button label="Done" onPress={() => onPick(toCalendarDate(selectedDate))} />
    </Sheet>
  );
}
