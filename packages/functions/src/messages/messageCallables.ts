import type { CallableImplementation } from "../callables/implementCallable";
import { announceBeerCart } from "./announceBeerCart";
import { deleteMessage, dismissReport, reportMessage } from "./moderation";
import { setNotice } from "./setNotice";

export const MESSAGE_CALLABLES: CallableImplementation[] = [
  setNotice,
  deleteMessage,
  reportMessage,
  dismissReport,
  announceBeerCart,
];
