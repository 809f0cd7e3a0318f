import sharp from 'sharp';
import { createBrush, repeat, type Colour, type Leaf } from './brush';
import type { Flower } from './flowers';
import { HABITS, type Habit } from './habits';

export type Look = [habit: Habit, leaf: Leaf, colour: Colour, flower?: Flower, petals?: Colour];

const POT = `
  <ellipse cx="30" cy="172" rx="250" ry="30" fill="url(#shadow)"/>
  <ellipse rx="118" ry="17" fill="#2f251d" stroke="#3b4046" stroke-width="6"/>
  <path d="M-114 20L-92 164Q0 188 92 164L114 20Z" fill="url(#pot)"/>
  <path d="M-121 0Q0 32 121 0v22Q0 54-121 22Z" fill="url(#pot)" stroke="#16181b"/>
  <rect x="-36" y="76" width="72" height="44" rx="4" fill="#f3f0e6"/>
  <path d="M-25 91h50M-25 105h30" stroke="#8d968c" stroke-width="5"/>`;

function drawHedgerow(seed: string) {
  const brush = createBrush(seed);
  repeat(60, (along) =>
    brush.dot([along * 1320, brush.between(690, 750)], brush.between(60, 120), 'greyGreen', 0),
  );
  return brush.svg();
}

/** A 4:3 JPEG of a potted plant on a nursery's standing ground. Each seed grows another one. */
export function drawPlant(
  [habit, leaf, colour, form, petals = 'white']: Look,
  seed: string,
  width = 1280,
) {
  const brush = createBrush(seed);
  HABITS[habit](brush, { leaf, colour, flower: form && { form, colour: petals } });
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1280 960" width="${width}" height="${width * 0.75}">
      <linearGradient id="sky" x2="0" y2="1">
        <stop stop-color="#cfe3f2"/><stop offset=".75" stop-color="#f3f6f0"/>
      </linearGradient>
      <linearGradient id="ground" x2="0" y2="1">
        <stop stop-color="#e0dac9"/><stop offset="1" stop-color="#c8bda6"/>
      </linearGradient>
      <linearGradient id="pot">
        <stop stop-color="#30353a"/><stop offset=".25" stop-color="#4a5057"/>
        <stop offset="1" stop-color="#1b1e21"/>
      </linearGradient>
      <radialGradient id="shadow"><stop stop-opacity=".4"/><stop offset="1" stop-opacity="0"/></radialGradient>
      <rect width="1280" height="960" fill="url(#sky)"/>
      <g opacity=".22">${drawHedgerow(seed)}</g>
      <rect y="750" width="1280" height="210" fill="url(#ground)"/>
      <g transform="translate(640 710)">${POT}${brush.svg()}</g>
    </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 85 }).toBuffer();
}
