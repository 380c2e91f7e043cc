import { BEER_CART_INTERVAL_MINUTES } from "../messages/beerCart";

export const MESSAGE_ERRORS = {
  beerCartTooSoon: `Someone just called the beer cart. It can be called once every ${BEER_CART_INTERVAL_MINUTES} minutes.`,
  notMessageAuthor: "Only its author or a captain can delete a message.",
} as const;
