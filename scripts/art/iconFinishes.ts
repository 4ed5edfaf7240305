import { PNG } from 'pngjs';

export function opaque(picture: PNG): Buffer {
  return PNG.sync.write(picture, { colorType: 2, deflateStrategy: 0 });
}

export function clear(picture: PNG): Buffer {
  return PNG.sync.write(picture, { deflateStrategy: 0 });
}

/** `corner` is the corners' radius as a share of the side. */
export function rounded(picture: PNG, corner: number): Buffer {
  const { width: side, data } = picture;
  const radius = corner * side;
  const pastStraight = (at: number) =>
    Math.max(Math.abs(at + 0.5 - side / 2) - (side / 2 - radius), 0);
  for (let pixel = 0; pixel < side * side; pixel++) {
    const inside =
      radius - Math.hypot(pastStraight(pixel % side), pastStraight(Math.floor(pixel / side)));
    data[4 * pixel + 3] = 255 * Math.min(Math.max(inside + 0.5, 0), 1);
  }
  return clear(picture);
}

/** Drops the shadow, which is the only pure black, so that the picture can lie on any ground. */
export function unshadowed(picture: PNG): Buffer {
  const { data } = picture;
  for (let at = 0; at < data.length; at += 4) {
    if (data.readUIntBE(at, 3) === 0) data[at + 3] = 0;
  }
  return clear(picture);
}
