import { render, screen } from "@testing-library/react-native";
import { getHoles } from "@turncard/lib/scoring/holes";
import { PAR_FOUR_COURSE } from "@turncard/lib/testing/buildRound";
import { LineScorecard } from "./LineScorecard";

function renderMatch(...teamNames: string[]): void {
  const rows = teamNames.map((name) => ({ name, values: [] }));
  render(<LineScorecard card={{ caption: "Net scores.", holes: getHoles(PAR_FOUR_COURSE, "front"), rows }} />);
}

test("labels a team with its initials", () => {
  renderMatch("Maya & Jo", "Sam & Cal");

  expect(screen.getByText("M & J")).toBeOnTheScreen();
});

test("labels teams with their names when their initials are equal", () => {
  renderMatch("Maya & Jo", "Mike & Jim");

  expect(screen.getByText("Maya & Jo")).toBeOnTheScreen();
});
