import type { Size } from '../src/lib/geometry';

export const DESK_SIZE: Size = { width: 1800, height: 2400 };

const TOPICS = [
  [
    'The water cycle',
    'The sun warms oceans and lakes, and some of their',
    'water rises into the air as vapour. Higher up, the',
    'vapour cools and condenses into clouds.',
    '',
    'When the droplets grow heavy, they fall as rain or',
    'snow. Rivers carry most of that water back to the',
    'sea. The rest soaks into the soil, where it feeds',
    'springs and the roots of plants.',
  ],
  [
    'Photosynthesis',
    'Green plants make their own food from light, water',
    'and carbon dioxide. Chlorophyll in their leaves',
    'absorbs the light that drives the reaction.',
    '',
    'The plant stores the energy as glucose and gives off',
    'oxygen. Tiny pores called stomata let the gases in',
    'and out. They close at night to save water.',
  ],
  [
    'Plate tectonics',
    'The outer shell of the Earth is broken into plates.',
    'They drift a few centimetres a year on the hot rock',
    'of the mantle.',
    '',
    'Mountains rise where two plates collide. New ocean',
    'floor forms where they part. Most earthquakes occur',
    'along the boundaries between them.',
  ],
];

/** An SVG of a printed page that lies askew on a desk. */
export function drawHandoutOnDesk(pageNumber: number): string {
  const [title, ...lines] = TOPICS[(pageNumber - 1) % TOPICS.length];
  const tilt = pageNumber % 2 === 0 ? 3 : -4;
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${DESK_SIZE.width}" height="${DESK_SIZE.height}">
      <rect width="100%" height="100%" fill="#5B4636" />
      <g transform="rotate(${tilt} 900 1200) translate(330 394)" font-family="Arial, sans-serif" fill="#222">
        <rect width="1140" height="1612" fill="#F1EEE6" />
        <text x="100" y="220" font-size="68" font-weight="bold">${title}</text>
        ${lines.map((line, index) => `<text x="100" y="${340 + index * 60}" font-size="36">${line}</text>`).join('')}
        <text x="570" y="1510" font-size="32" text-anchor="middle">${pageNumber}</text>
      </g>
    </svg>`.trim();
}
