import { fireEvent, render, screen } from "@testing-library/react-native";
import { getSelectedOption, getSpotOptions } from "@turncard/lib/join/spotOptions";
import { SpotPicker } from "./SpotPicker";

test("That's not me deselects the saved spot", () => {
  const guestSpots = [{ entryId: "sam", foursome: 1, startHole: 1, playerNames: [], playingHandicap: 12 }];
  const options = getSpotOptions({ guestSpots, openFoursomes: [] });
  const onSelect = jest.fn();
  render(
    <SpotPicker
      options={options}
      selectedOption={getSelectedOption(options, null)}
      captainName={null}
      onSelect={onSelect}
    />,
  );

  fireEvent.press(screen.getByLabelText("That's not me"));

  expect(onSelect).toHaveBeenCalledWith("new");
});
