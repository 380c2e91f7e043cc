import { readFile } from "node:fs/promises";
import { chunk } from "es-toolkit";
import { env, InferenceSession, Tensor } from "onnxruntime-web";
import { LOGIT_COUNT } from "./cellPrediction";
import { CROP_SIZE } from "./cropCell";

/** Returns the logits of each crop. */
export type CellModel = (crops: Float32Array[]) => Promise<number[][]>;

const BATCH_SIZE = 32;

export async function loadCellModel(modelPath: string): Promise<CellModel> {
  env.wasm.numThreads = 1;
  const session = await InferenceSession.create(await readFile(modelPath));

  async function runBatch(crops: Float32Array[]): Promise<number[][]> {
    const pixels = new Float32Array(crops.length * CROP_SIZE * CROP_SIZE);
    for (const [index, crop] of crops.entries()) {
      pixels.set(crop, index * crop.length);
    }
    const { logits } = await session.run({ pixels: new Tensor(pixels, [crops.length, 1, CROP_SIZE, CROP_SIZE]) });
    if (!(logits?.data instanceof Float32Array) || logits.dims[1] !== LOGIT_COUNT) {
      throw new TypeError(`model at modelPath ${modelPath} must output ${LOGIT_COUNT} float32 logits per crop`);
    }
    return chunk([...logits.data], LOGIT_COUNT);
  }

  return async (crops) => {
    const logits: number[][] = [];
    for (const batch of chunk(crops, BATCH_SIZE)) {
      logits.push(...(await runBatch(batch)));
    }
    return logits;
  };
}
