import { fireEventAsync, screen } from "@testing-library/react-native";
import { gameConfigSchema } from "@turncard/lib/schema/gameConfig";
import { type ReactNode, useState } from "react";
import { renderWithSession } from "@/testing/renderWithSession";
import { GameSetupFields } from "./GameSetupFields";

const SKINS = gameConfigSchema.parse({ format: "strokePlay", game: { type: "skins", stakeCents: 500 }, junk: [] });

function SkinsSetup(): ReactNode {
  const [config, setConfig] = useState(SKINS);
  return <GameSetupFields value={config} onChange={setConfig} />;
}

test.each([
  ["2.5", "Every other player pays $2.50 to the winner of each skin."],
  ["five", "Enter an amount, like 5 or 2.50."],
  ["1000.01", "The limit is $1,000."],
])("answers a stake of %j with %j", async (text, expectedNote) => {
  await renderWithSession(<SkinsSetup />);

  await fireEventAsync.changeText(screen.getByLabelText("Stake"), text);

  expect(screen.getByText(expectedNote)).toBeOnTheScreen();
  expect(screen.getByLabelText("Stake")).toHaveDisplayValue(text);
});

test("offers no other game and no junk in a scramble", async () => {
  await renderWithSession(<SkinsSetup />);

  await fireEventAsync.press(screen.getByText("Scramble"));

  expect(screen.queryByText(/^(Skins|Greenies)$/)).toBeNull();
});
