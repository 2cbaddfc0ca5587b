import { setAvatar } from '@evenhouse/core/contracts/photos';
import sharp from 'sharp';
import type { Sample } from './sample';

const SIDE = 480;

type Rgb = readonly [number, number, number];

/** A sun going down behind two hills. */
function landscape(x: number, y: number): Rgb {
  if (y > 0.74 + 0.07 * Math.sin(x * 5 + 3)) return [20, 83, 45];
  if (y > 0.6 + 0.06 * Math.sin(x * 6)) return [34, 160, 90];
  if (Math.hypot(x - 0.42, y - 0.47) < 0.2) return [255, 247, 214];
  return [251, 130 + 130 * y, 110];
}

/** One housemate has a profile photo; the rest show their initials. */
export async function addAccount({ people }: Sample): Promise<void> {
  const pixels = Buffer.alloc(SIDE * SIDE * 3);
  for (let index = 0; index < SIDE * SIDE; index++) {
    pixels.set(landscape((index % SIDE) / SIDE, Math.floor(index / SIDE) / SIDE), index * 3);
  }
  const body = await sharp(pixels, { raw: { width: SIDE, height: SIDE, channels: 3 } })
    .jpeg()
    .toBuffer();
  await people.priya.call(setAvatar, { body });
}
