import { describe, expect, test } from "vitest";
import { parsePlayerList } from "./parsePlayerList";
import { canBeLastNameFirst } from "./readPlayerLines";

function parseHandicaps(text: string, options?: { isLastNameFirst: boolean }): Record<string, number | null> {
  return Object.fromEntries(
    parsePlayerList(text, options).players.map((player) => [player.name, player.handicapIndex]),
  );
}

function parseFoursomes(text: string): (number | null)[] {
  return parsePlayerList(text).players.map((player) => player.foursome);
}

describe("a text message", () => {
  test.each([
    "Sam Whitlock 12.4",
    "1. Sam Whitlock (12.4)",
    "12) Sam Whitlock - 12.4",
    "• Sam Whitlock: 12,4",
    "- Sam Whitlock, 12.4",
    "Sam Whitlock-12.4",
    "Sam Whitlock 12.4 paid $20",
    "Sam Whitlock hcp 12.4 ⛳",
    "Sam Whitlock (cart) 555-201-3344 12.4",
    "\u200ESam\u00A0Whitlock  12.4\r\n\r\n",
  ])("reads %j", (text) => {
    expect(parseHandicaps(text)).toEqual({ "Sam Whitlock": 12.4 });
  });

  test("reads plus, scratch and missing handicaps", () => {
    expect(parseHandicaps("Sam +2\nCal scratch\nJo N/A\nDev")).toEqual({ Sam: -2, Cal: 0, Jo: null, Dev: null });
  });

  test.each([
    ["Sam .8", 0.8],
    ["Sam +.5", -0.5],
    ["Sam + 2", -2],
    ["Sam plus 2", -2],
    ["Sam $20", null],
  ])("reads the handicap of %j as %s", (text, expected) => {
    expect(parseHandicaps(text)).toEqual({ Sam: expected });
  });

  test("reads several players on one line", () => {
    expect(parseHandicaps("In for Saturday: Sam 12, Cal 8 & Jo and Dev")).toEqual({
      Sam: 12,
      Cal: 8,
      Jo: null,
      Dev: null,
    });
  });

  test("skips a heading and a question", () => {
    expect(parseHandicaps("Who's in?\nSaturday players:\nSam")).toEqual({ Sam: null });
  });

  test.each([
    "José Núñez",
    "Mary-Kate O'Brien",
    "Sam W.",
    "J.T. Poston",
    "Davis Love III",
    "Ken Griffey Jr.",
    "松山 英樹",
  ])("keeps the name %s", (name) => {
    expect(parseHandicaps(`${name} 4`)).toEqual({ [name]: 4 });
  });

  test("keeps a suffix after a comma with its name", () => {
    expect(parseHandicaps("Ken Griffey, Jr. 4")).toEqual({ "Ken Griffey, Jr.": 4 });
  });

  test("reads an email that contains digits", () => {
    expect(parsePlayerList("Sam Whitlock <Sam82@example.com>").players).toEqual([
      { name: "Sam Whitlock", handicapIndex: null, email: "sam82@example.com", foursome: null },
    ]);
  });

  test("reads group headings as foursomes", () => {
    expect(parseFoursomes("Group 1\nSam\nCal\n\nGroup 3: Jo, Dev")).toEqual([1, 1, 3, 3]);
  });

  test.each(["Team", "Hole"])("reads %s headings as foursomes", (word) => {
    expect(parseFoursomes(`${word} 1\nSam\nCal\n${word} 2: Jo`)).toEqual([1, 1, 2]);
  });

  test("ignores the punctuation after a tee time", () => {
    expect(parseFoursomes("8:10 Sam\n8:10 - Cal\n8:20 Jo")).toEqual([1, 1, 2]);
  });

  test("numbers tee times in order", () => {
    expect(parseFoursomes("8:10 am Sam / Cal\n8:20 Amy / Dev")).toEqual([1, 1, 2, 2]);
  });

  test("reads the last name first on request", () => {
    expect(parseHandicaps("Whitlock, Sam 12", { isLastNameFirst: true })).toEqual({ "Sam Whitlock": 12 });
  });

  test.each([
    ["Whitlock, Sam\nFoster, Cal", true],
    ["Sam Whitlock, Cal Foster", false],
    ["Sam, 12\nCal, 8", false],
    ["Sam, Cal, Jo", false],
  ])("detects whether %j can have last names first", (text, expected) => {
    expect(canBeLastNameFirst(text)).toBe(expected);
  });
});

describe("a spreadsheet", () => {
  test.each([
    "Sam Whitlock\t12.4",
    "1\tSam\tWhitlock\t555-201-3344\t12.4",
    "Whitlock, Sam\t12.4",
    "Sam Whitlock 12.4\t",
    "Sam,Whitlock,12.4",
    '"Whitlock, Sam",12.4',
    "Sam Whitlock\tHeron Point\t12.4",
    "Name\tWHS Index\nSam Whitlock\t12.4",
    "Name,Paid,Handicap\nSam Whitlock,40,12.4\n,,\nTotal,40,",
    'Spring Open\n\nHCP;Player\n12,4;"Whitlock, Sam"',
    "\uFEFFLast Name\tFirst Name\tGHIN #\tH.I.\nWhitlock\tSam\t1234567\t12.4",
    "| Golfer | Index |\n| --- | --- |\n| Sam Whitlock | 12.4 |",
  ])("reads %j", (text) => {
    expect(parseHandicaps(text)).toEqual({ "Sam Whitlock": 12.4 });
  });

  test("reads the email and group columns", () => {
    expect(parsePlayerList("Group\tName\tE-mail\n2\tSam\tsam@example.com").players).toEqual([
      { name: "Sam", handicapIndex: null, email: "sam@example.com", foursome: 2 },
    ]);
  });

  test("keeps a row that was typed below the cells", () => {
    expect(parseHandicaps("Sam\t12.4\nCal 8")).toEqual({ Sam: 12.4, Cal: 8 });
  });

  test("reads group rows between players as foursomes", () => {
    expect(parseFoursomes("Group 1\nSam\t12\nCal\t8\nGroup 2\nJo\t16")).toEqual([1, 1, 2]);
  });

  test.each([
    "8:10\tSam Whitlock\t12\tFoster, Cal\n8:20\tJo Lindqvist\tDev Raman",
    "Hole\tPlayer 1\tPlayer 2\n1\tSam Whitlock (12)\tCal Foster\n1\tJo Lindqvist\tDev Raman",
  ])("reads every player of the tee sheet %j", (text) => {
    expect(parsePlayerList(text).players).toMatchObject([
      { name: "Sam Whitlock", foursome: 1, handicapIndex: 12 },
      { name: "Cal Foster", foursome: 1 },
      { name: "Jo Lindqvist", foursome: 2 },
      { name: "Dev Raman", foursome: 2 },
    ]);
  });

  test("reads a negative number as a plus handicap", () => {
    expect(parseHandicaps("Sam\t-1.5")).toEqual({ Sam: -1.5 });
  });
});

describe("a title line", () => {
  test.each([
    "Saturday Skins\nSam Whitlock 12.4",
    "Saturday, June 5 at 8:10\n\nSam Whitlock 12.4",
    "2027 Charity Classic\t\nSam Whitlock\t12.4",
    "12th Annual Heron Point Open,,\nSam,Whitlock,12.4",
  ])("is skipped in %j", (text) => {
    expect(parsePlayerList(text)).toMatchObject({ players: [{ name: "Sam Whitlock" }], errorMessages: [] });
  });

  test("is returned for the preview", () => {
    expect(parsePlayerList("Saturday Skins\t\nSam\t12").title).toBe("Saturday Skins");
  });

  test.each([
    "In for Saturday: Sam, Cal",
    "Sam (skins only)",
    "Sam 12 skins",
    "Sam\tHeron Point Golf",
    "Joe Friday 12.4",
  ])("is not found in %j", (firstLine) => {
    expect(parsePlayerList(`${firstLine}\nJo`).title).toBeNull();
  });
});

describe("errors", () => {
  test.each([
    ["Sam 124", "“Sam 124”: A handicap is between +10 and 54, like 12.4."],
    ["Sam\t(1.5)", "“Sam (1.5)”: A handicap is between +10 and 54, like 12.4."],
    ["Name,Email\nSam,sam@", "“Sam sam@”: Enter an email like sam@example.com."],
    ["Name,Handicap\n,12", "“12”: Enter a name."],
    ["José\njose", "“jose”: That name is already on the list. Add an initial to tell them apart."],
    ["Sam 12 Cal 8", "“Sam Cal 12 8”: A handicap is between +10 and 54, like 12.4."],
  ])("names the record in %j", (text, expected) => {
    expect(parsePlayerList(text).errorMessages).toEqual([expected]);
  });
});
