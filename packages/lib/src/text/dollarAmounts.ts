// A comma before three digits separates thousands. Before one or two it is the decimal key of a non-US keypad.
const DOLLAR_AMOUNT_PATTERN = /^\$?\s*(\d{1,3}(?:,\d{3})+|\d*)(?:[.,](\d{0,2}))?$/;

/** Returns the cents in text such as "5", "2.50" or "$1,000", or NaN when `text` is not a whole number of cents. */
export function parseDollarAmount(text: string): number {
  const [, dollars = "", cents = ""] = DOLLAR_AMOUNT_PATTERN.exec(text.trim()) ?? [];
  if (dollars === "" && cents === "") return Number.NaN;
  return Number(dollars.replaceAll(",", "")) * 100 + Number(cents.padEnd(2, "0"));
}

/** Returns "13.00" or "12.50": no currency sign and no separators. */
export function formatDollarAmount(cents: number): string {
  return (cents / 100).toFixed(2);
}
