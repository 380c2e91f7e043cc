/** Pen paths in a box about 60 units wide and 100 high. */
const PATH_BY_CHARACTER: Record<string, string> = {
  "0": "M34 2 C2 8 -4 96 28 99 C62 98 66 4 28 4",
  "1": "M32 0 C30 30 29 70 27 100",
  "2": "M6 22 C18 -8 62 -4 52 34 C44 60 20 82 3 98 C24 93 44 96 62 94",
  "3": "M7 12 C40 -14 74 26 24 46 C78 44 62 118 2 90",
  "4": "M14 2 C12 24 8 42 2 60 C22 57 44 57 64 54 M48 4 C47 36 46 70 44 102",
  "5": "M58 2 L14 5 L9 44 C66 22 76 116 2 92",
  "6": "M48 1 C10 14 -8 92 28 99 C68 98 66 36 10 68",
  "7": "M2 6 L58 3 C44 34 32 68 24 101",
  "8": "M50 12 C26 -14 -12 18 28 46 C76 78 40 106 18 98 C-10 82 30 48 54 14",
  "9": "M52 10 C14 -16 -14 52 28 47 C42 44 50 28 53 10 C52 42 50 72 46 101",
  "-": "M14 54 L54 51",
  C: "M58 12 C8 -20 -20 120 58 90",
  J: "M14 4 L66 1 M42 3 C50 100 26 116 2 78",
  M: "M-8 100 L2 2 L28 66 L54 0 L60 100",
  S: "M54 10 C14 -14 -12 30 28 48 C78 70 40 118 2 88",
  a: "M48 50 C6 28 -8 112 30 95 C42 86 47 66 48 48 C47 72 48 90 58 98",
  l: "M18 0 C16 40 12 90 22 99",
  m: "M4 46 L3 99 C8 34 34 30 32 98 C38 32 64 32 62 99",
  o: "M30 46 C-4 50 0 102 28 99 C58 96 56 44 26 48",
  y: "M4 46 C10 70 18 86 30 94 M56 44 C42 80 28 120 12 138",
};
const CHARACTER_ADVANCE = 72;
const RANDOM_MODULUS = 2 ** 31 - 1;

/** A Lehmer generator of values from -1 to 1, so that every run draws the same card. */
function createJitter(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state * 48_271) % RANDOM_MODULUS;
    return (2 * state) / RANDOM_MODULUS - 1;
  };
}

/** Returns SVG for `text` in pencil, centred on `x` and `y`. */
export function drawHandwriting(text: string, x: number, y: number, height: number): string {
  const getJitter = createJitter(Math.round(x * 7919 + y * 104_729));
  const paths = [...text].map((character, index) => {
    const path = PATH_BY_CHARACTER[character];
    if (!path) {
      throw new RangeError(`text contains a character without a pen path: "${character}"`);
    }
    const shakyPath = path.replace(/-?\d+/g, (coordinate) => (Number(coordinate) + 4 * getJitter()).toFixed(1));
    return `<path d="${shakyPath}" transform="translate(${index * CHARACTER_ADVANCE} ${5 * getJitter()})"/>`;
  });
  const transform = [
    `translate(${x + 4 * getJitter()} ${y + 3 * getJitter()})`,
    `rotate(${4 * getJitter()}) skewX(${-6 + 4 * getJitter()})`,
    `scale(${(height / 100) * (1 + 0.08 * getJitter())})`,
    `translate(${6 - (text.length * CHARACTER_ADVANCE) / 2} -50)`,
  ].join(" ");
  return `<g transform="${transform}" fill="none" stroke="#35363c" stroke-width="${7.5 + getJitter()}"
    stroke-opacity="${0.8 + 0.1 * getJitter()}" stroke-linecap="round" stroke-linejoin="round">${paths.join("")}</g>`;
}
