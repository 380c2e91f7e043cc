import { fileURLToPath } from "node:url";

export const MODEL_PATH = fileURLToPath(new URL("../../packages/reader/model/cells.onnx", import.meta.url));
export const SAMPLE_CARD_PATH = fileURLToPath(new URL("sample-card.jpg", import.meta.url));
