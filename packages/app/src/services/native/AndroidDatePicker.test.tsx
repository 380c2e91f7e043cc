import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { renderAsync, screen } from "@testing-library/react-native";
import { AndroidDatePicker } from "./AndroidDatePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const openDialog = jest.mocked(DateTimePickerAndroid.open);

beforeEach(() => openDialog.mockClear());

test("does not reopen the dialog when its callbacks change", async () => {
  await renderAsync(<AndroidDatePicker date="2026-06-13" onPick={jest.fn()} onCancel={jest.fn()} />);

  await screen.rerenderAsync(<AndroidDatePicker date="2026-06-13" onPick={jest.fn()} onCancel={jest.fn()} />);

  expect(openDialog).toHaveBeenCalledTimes(1);
});

test("reports the picked day as a calendar date", async () => {
  const onPick = jest.fn();
  await renderAsync(<AndroidDatePicker date="2026-06-13" onPick={onPick} onCancel={jest.fn()} />);

  openDialog.mock.lastCall?.[0].onValueChange?.({ nativeEvent: { timestamp: 0, utcOffset: 0 } }, new Date(2026, 5, 20));

  expect(onPick).toHaveBeenCalledWith("2026-06-20");
});
