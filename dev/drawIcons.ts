// Redraws mobile/assets from the mark: `npx tsx dev/drawIcons.ts`, from the repository's root.
import sharp from 'sharp';

/** A house with an equals sign cut out of it. */
const mark = (scale: number): string => `
  <mask id="even">
    <rect width="100" height="100" fill="white"/>
    <path d="M37 53h26M37 68h26" stroke="black" stroke-width="8" stroke-linecap="round"/>
  </mask>
  <g transform="translate(50 50) scale(${scale}) translate(-50 -51)">
    <path mask="url(#even)" fill="white"
      d="M43.5 12.4a10 10 0 0 1 13 0l28 24A10 10 0 0 1 88 44v33a11 11 0 0 1-11 11H23a11 11 0 0 1-11-11V44a10 10 0 0 1 3.5-7.6z"/>
  </g>`;

const tile = (radius: number): string => `
  <linearGradient id="green" x2="1" y2="1">
    <stop stop-color="#34D372"/><stop offset="1" stop-color="#12753A"/>
  </linearGradient>
  <rect width="100" height="100" rx="${radius}" fill="url(#green)"/>${mark(0.72)}`;

const ICONS = [
  { name: 'icon', side: 1024, drawing: tile(0) },
  { name: 'icon-foreground', side: 1024, drawing: mark(0.5) },
  { name: 'splash', side: 1024, drawing: tile(26) },
  { name: 'logo', side: 256, drawing: tile(26) },
  { name: 'notification', side: 96, drawing: mark(1.1) },
];

for (const { name, side, drawing } of ICONS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${side}" height="${side}">${drawing}</svg>`;
  void sharp(Buffer.from(svg)).png({ compressionLevel: 9 }).toFile(`mobile/assets/${name}.png`);
}
