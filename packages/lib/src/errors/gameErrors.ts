export const GAME_ERRORS = {
  settlementNotFinal: "These amounts aren't final any more. Settle up once a captain finishes the outing.",
  transferChanged: "That payment has changed. Check the new amount and try again.",
  notPaymentParty: "Only the two players in a payment can mark it, or a captain for a guest.",
  venmoUnavailable: "Couldn't open Venmo on this phone. Pay another way, then mark it paid.",
} as const;
