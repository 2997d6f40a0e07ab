// Draws the app's icons and splash mark: a tick inside a scanner's viewfinder.
import sharp from 'sharp';
import { fromRoot } from './lib/run.js';

// The mark keeps to the middle 60%, which Android's icon masks never cut.
const MARK = `<g fill="none" stroke="#fff" stroke-linecap="round" stroke-linejoin="round">
  <path stroke-width="3.6" d="M29 40v-7a4 4 0 0 1 4-4h7M60 29h7a4 4 0 0 1 4 4v7M71 60v7a4 4 0 0 1-4 4h-7M40 71h-7a4 4 0 0 1-4-4v-7"/>
  <path stroke-width="5.6" d="M39.5 50.5l7.5 7.5l14-15"/>
</g>`;
const GROUND = '<rect width="100" height="100" fill="#0062cc"/>';

const draw = (size, viewBox, shapes) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${viewBox}">${shapes}</svg>`,
    ),
  );
const icon = (size) => draw(size, '13 13 74 74', GROUND + MARK).removeAlpha();

await icon(1024).toFile(fromRoot('mobile/assets/icon.png'));
await icon(192).toFile(fromRoot('mobile/public/icon-192.png'));
await icon(512).toFile(fromRoot('mobile/public/icon-512.png'));
await draw(1024, '0 0 100 100', MARK).toFile(fromRoot('mobile/assets/mark.png'));
