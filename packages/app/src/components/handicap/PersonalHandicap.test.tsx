import { screen } from "@testing-library/react-native";
import { buildHandicapCards } from "@turncard/lib/testing/buildHandicapCard";
import { renderWithSession } from "@/testing/renderWithSession";
import { PersonalHandicap } from "./PersonalHandicap";

test("opens on Sim when the outdoor record has no cards", async () => {
  const records = [
    { id: "group_outdoor", isSim: false, cards: [] },
    { id: "group_sim", isSim: true, cards: buildHandicapCards([80]) },
  ];

  await renderWithSession(<PersonalHandicap records={records} />);

  expect(screen.getByLabelText("Sim Handicap 8.0")).toBeOnTheScreen();
});
