// Draws the app's icons and its splash image from assets/mark.svg.
import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

import { expo } from '../app.json';

const ASSETS = path.join(__dirname, '..', 'assets');
const SIDE = 1024;

// Android masks an adaptive icon to a circle of 61% of its side, and a splash image to one of 67%.
const IMAGES = [
  { name: 'icon.png', share: 0.62, color: 'white', background: expo.primaryColor },
  { name: 'adaptive-icon.png', share: 0.42, color: 'white' },
  { name: 'splash-icon.png', share: 0.54, color: expo.primaryColor },
];

const mark = fs.readFileSync(path.join(ASSETS, 'mark.svg'), 'utf8');

for (const { name, share, color, background } of IMAGES) {
  const margin = (SIDE * (1 - share)) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIDE}" height="${SIDE}" color="${color}">
    <g transform="translate(${margin} ${margin}) scale(${share})">${mark}</g>
  </svg>`;
  sharp(Buffer.from(svg))
    .flatten(background ? { background } : false)
    .toFile(path.join(ASSETS, name));
}
