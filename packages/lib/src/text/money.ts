import { MINUS_SIGN } from "./phrases";

/** Returns "$13", "$12.50" or "−$1,000". */
export function formatMoney(cents: number): string {
  const absoluteCents = Math.abs(cents);
  const dollars = Math.floor(absoluteCents / 100)
    .toString()
    .replace(/\B(?=(\d{3})+$)/g, ",");
  const remainderCents = absoluteCents % 100;
  const fraction = remainderCents === 0 ? "" : `.${String(remainderCents).padStart(2, "0")}`;
  return `${cents < 0 ? MINUS_SIGN : ""}$${dollars}${fraction}`;
}

/** Returns "+$2", "−$5" or "$0". */
export function formatBalance(cents: number): string {
  return `${cents > 0 ? "+" : ""}${formatMoney(cents)}`;
}
