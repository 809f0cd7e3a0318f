// Renders the app's icons and splash image from app/assets/leaf.svg.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const asset = (name: string) => fileURLToPath(new URL(`../app/assets/${name}`, import.meta.url));

const tile = (cornerRadius: number) => `
  <linearGradient id="cobalt" x2="1" y2="1">
    <stop offset="0.15" stop-color="#1B5FD6"/><stop offset="1" stop-color="#5DB8FF"/>
  </linearGradient>
  <rect width="100" height="100" rx="${cornerRadius}" fill="url(#cobalt)"/>`;

const IMAGES = [
  { name: 'icon.png', size: 1024, ground: tile(0), leafSize: 620 },
  // Launchers may crop all but a circle of 66/108 of an adaptive icon.
  { name: 'adaptiveForeground.png', size: 1024, ground: '', leafSize: 430 },
  { name: 'adaptiveBackground.png', size: 1024, ground: tile(0) },
  // Android draws only the alpha channel of a notification's icon.
  { name: 'notificationIcon.png', size: 96, ground: '', leafSize: 88 },
  { name: 'splash.png', size: 512, ground: tile(26), leafSize: 300 },
];

for (const { name, size, ground, leafSize } of IMAGES) {
  const image = sharp(
    Buffer.from(`<svg viewBox="0 0 100 100" width="${size}" height="${size}">${ground}</svg>`),
  );
  if (leafSize) {
    image.composite([{ input: await sharp(asset('leaf.svg')).resize(leafSize).toBuffer() }]);
  }
  await image.png({ compressionLevel: 9 }).toFile(asset(name));
}
