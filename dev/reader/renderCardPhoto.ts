import sharp from "sharp";
import { drawTable, type Table } from "./drawTable";

export interface CardDesign {
  courseName: string;
  width: number;
  height: number;
  tables: Table[];
}

const MARGIN = 110;

function drawScene({ courseName, width, height, tables }: CardDesign): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width + 2 * MARGIN}" height="${height + 2 * MARGIN}">
    <filter id="wood">
      <feTurbulence type="fractalNoise" baseFrequency="0.002 0.07" numOctaves="3"/>
      <feColorMatrix values="0 0 0 0 0.05  0 0 0 0 0.02  0 0 0 0 0.01  1.3 0 0 0 -0.25"/>
    </filter>
    <filter id="grain">
      <feTurbulence type="fractalNoise" baseFrequency="0.55"/>
      <feColorMatrix values="0 0 0 0 0.8  0 0 0 0 0.78  0 0 0 0 0.7  0.7 0 0 0 -0.26"/>
    </filter>
    <filter id="shadow"><feGaussianBlur stdDeviation="12"/></filter>
    <linearGradient id="fold" x2="${width > height ? 1 : 0}" y2="${width > height ? 0 : 1}">
      <stop offset="0.38" stop-opacity="0"/><stop offset="0.53" stop-opacity="0.13"/>
      <stop offset="0.533" stop-color="#fff" stop-opacity="0.25"/><stop offset="0.6" stop-color="#fff" stop-opacity="0"/>
    </linearGradient>
    <radialGradient id="light" cx="0.35" cy="0.25" r="1">
      <stop offset="0.2" stop-opacity="0"/><stop offset="1" stop-color="#1a1206" stop-opacity="0.4"/>
    </radialGradient>
    <rect width="100%" height="100%" fill="#9a6c42"/>
    <rect width="100%" height="100%" filter="url(#wood)"/>
    <g transform="translate(${MARGIN - 10} ${MARGIN}) rotate(-2.2 ${width / 2} ${height / 2}) skewX(1)">
      <rect x="8" y="14" width="${width}" height="${height}" opacity="0.6" filter="url(#shadow)"/>
      <rect width="${width}" height="${height}" rx="16" fill="#f6f2e6"/>
      <g font-family="Liberation Serif, Georgia, serif" fill="#1f4a38">
        <text x="40" y="92" font-size="64" font-weight="bold">${courseName}</text>
        <text x="${width - 40}" y="90" font-size="24" font-style="italic" text-anchor="end">Please repair ball marks</text>
        <text x="40" y="${height - 36}" font-size="24">Scorer ____________________  Attest ____________________</text>
      </g>
      ${tables.map(drawTable).join("")}
      <rect width="${width}" height="${height}" rx="16" fill="url(#fold)"/>
    </g>
    <rect width="100%" height="100%" filter="url(#grain)"/>
    <rect width="100%" height="100%" fill="url(#light)"/>
  </svg>`;
}

/** Returns a JPEG of the card lying folded on a table. */
export function renderCardPhoto(design: CardDesign, quality: number): Promise<Buffer> {
  return sharp(Buffer.from(drawScene(design)))
    .blur(0.7)
    .jpeg({ quality, mozjpeg: true })
    .toBuffer();
}
