export { CardReadError, type CardReadErrorCode } from "./cardReadError";
export { type CardReader, createCardReader, type ReadCardInput } from "./createCardReader";
