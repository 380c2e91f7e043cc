import DateTimePicker from "@react-native-community/datetimepicker";
import { parseCalendarDate, toCalendarDate } from "@turncard/lib/text/dates";
import { type ReactNode, useState } from "react";
import { Platform } from "react-native";
import { useUnistyles } from "react-native-unistyles";
import type { DatePickerProps } from "@/services/appServices";
import { Button } from "@/ui/Button";
import { Sheet } from "@/ui/Sheet";

/** Android's picker is a dialog with its own buttons; iOS's is an inline calendar, shown here in a sheet. */
export function NativeDatePicker({ date, onPick, onCancel }: DatePickerProps): ReactNode {
  const { theme } = useUnistyles();
  const [selectedDate, setSelectedDate] = useState(() => parseCalendarDate(date));

  if (Platform.OS === "android") {
    return (
      <DateTimePicker
        value={selectedDate}
        onValueChange={(_event, pickedDate) => onPick(toCalendarDate(pickedDate))}
        onDismiss={onCancel}
      />
    );
  }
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
