import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { parseCalendarDate, toCalendarDate } from "@turncard/lib/text/dates";
import { type ReactNode, useEffect, useEffectEvent } from "react";
import type { DatePickerProps } from "@/services/appServices";

/** The system's dialog. It is opened once: the library's component resets the selection whenever a callback changes. */
export function AndroidDatePicker({ date, onPick, onCancel }: DatePickerProps): ReactNode {
  const handlePick = useEffectEvent(onPick);
  const handleCancel = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      value: parseCalendarDate(date),
      onValueChange: (_event, pickedDate) => handlePick(toCalendarDate(pickedDate)),
      onDismiss: () => handleCancel(),
    });
    return () => void DateTimePickerAndroid.dismiss("date");
  }, [date]);

  return null;
}
