import { fireEventAsync, screen } from "@testing-library/react-native";
import { buildOuting } from "@turncard/lib/testing/buildDocuments";
import { buildRosterPlayer } from "@turncard/lib/testing/buildRosterPlayers";
import { renderWithSession } from "@/testing/renderWithSession";
import { TeeOrderList } from "./TeeOrderList";

test("moves a player past the previous one of the same foursome", async () => {
  const [ann, bob, cy] = [buildRosterPlayer("Ann"), buildRosterPlayer("Bob", { foursome: 2 }), buildRosterPlayer("Cy")];
  const roster = { groupId: null, details: buildOuting(), players: [ann, bob, cy], onChange: jest.fn() };
  await renderWithSession(<TeeOrderList roster={roster} foursome={1} />);

  await fireEventAsync.press(screen.getByLabelText("Move Cy up"));

  expect(roster.onChange).toHaveBeenCalledWith([cy, bob, ann]);
});
