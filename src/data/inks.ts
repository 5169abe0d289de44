export type Ink = { name: string; color: string };

/** These are saved in pages, so they do not follow the theme. */
export const PEN_INKS: Ink[] = [
  { name: 'Black', color: '#000000' },
  { name: 'Blue', color: '#1D3FBF' },
];

export const TEXT_INKS: Ink[] = [
  ...PEN_INKS,
  { name: 'Red', color: '#D11A2A' },
  { name: 'Green', color: '#15803D' },
  { name: 'White', color: '#FFFFFF' },
];
