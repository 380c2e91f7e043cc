import { partition } from "es-toolkit";
import type { FoursomePreview, GuestSpot, OutingPreview, SpotChoice } from "../callables/join";
import { isShotgunStart } from "../roster/foursomeArrangement";
import { STANDARD_FOURSOME_SIZE } from "../scoring/foursomes";
import { formatList, getFirstName } from "../text/names";
import { joinDetails } from "../text/phrases";
import { formatStrokesReceived } from "../text/scores";

export interface SpotOption {
  key: string;
  spot: SpotChoice;
  title: string;
  subtitle: string;
}

const NEW_FOURSOME_OPTION: SpotOption = {
  key: "new",
  spot: { kind: "newFoursome" },
  title: "Start a new foursome",
  subtitle: "Others can pick it when they join",
};

function createGuestOption({ entryId, foursome, startHole, playerNames, playingHandicap }: GuestSpot): SpotOption {
  const partners = playerNames.length > 0 ? ` with ${formatList(playerNames.map(getFirstName))}` : "";
  return {
    key: `entry-${entryId}`,
    spot: { kind: "guestSpot", entryId },
    title: `Foursome ${foursome}${partners}`,
    subtitle: joinDetails(
      `Starting on hole ${startHole}`,
      playingHandicap !== null && formatStrokesReceived(playingHandicap),
    ),
  };
}

function isShortFoursome({ playerNames }: FoursomePreview): boolean {
  return playerNames.length < STANDARD_FOURSOME_SIZE;
}

function createFoursomeOption(preview: FoursomePreview, isShotgun: boolean): SpotOption {
  const { foursome, startHole, playerNames } = preview;
  return {
    key: `foursome-${foursome}`,
    spot: { kind: "foursome", foursome },
    title: `Foursome ${foursome}${isShortFoursome(preview) ? "" : ", as a fifth"}`,
    subtitle: joinDetails(formatList(playerNames), isShotgun && `Starting on hole ${startHole}`),
  };
}

/** Returns the ways to join, best first: saved spots, foursomes short of four, a new foursome, then full ones. */
export function getSpotOptions({
  guestSpots,
  openFoursomes,
}: Pick<OutingPreview, "guestSpots" | "openFoursomes">): SpotOption[] {
  const isShotgun = isShotgunStart(openFoursomes);
  const [shortFoursomes, fullFoursomes] = partition(openFoursomes, isShortFoursome);
  return [
    ...guestSpots.map(createGuestOption),
    ...shortFoursomes.map((preview) => createFoursomeOption(preview, isShotgun)),
    NEW_FOURSOME_OPTION,
    ...fullFoursomes.map((preview) => createFoursomeOption(preview, isShotgun)),
  ];
}

/** Returns the option with `selectedKey`, or the best one when none is selected or it is no longer offered. */
export function getSelectedOption(options: readonly SpotOption[], selectedKey: string | null): SpotOption {
  return options.find(({ key }) => key === selectedKey) ?? options[0] ?? NEW_FOURSOME_OPTION;
}
