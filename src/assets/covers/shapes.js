// Scenes are drawn on a 400 by 300 canvas. A square crop keeps x from 50 to 350, and a caption
// covers the foot. Paths use only absolute "x,y" points, so that `place` can move them.
export const WIDTH = 400;
export const HEIGHT = 300;

const point = (x, y) => `${+x.toFixed(1)},${+y.toFixed(1)}`;

/** Scales a path about its origin, turns it clockwise by `degrees` and moves it to x, y. */
export function place(path, x, y, scaleX = 1, scaleY = Math.abs(scaleX), degrees = 0) {
  const cos = Math.cos((degrees * Math.PI) / 180);
  const sin = Math.sin((degrees * Math.PI) / 180);
  return path.replace(/(-?[\d.]+),(-?[\d.]+)/g, (match, pathX, pathY) => {
    const across = pathX * scaleX;
    const down = pathY * scaleY;
    return point(x + across * cos - down * sin, y + across * sin + down * cos);
  });
}

/** One path with a copy at each spot, given as `place`'s arguments. */
export const stamp = (path, ...spots) => spots.map((spot) => place(path, ...spot)).join("");

export const repeat = (count, draw) => Array.from({ length: count }, (_, i) => draw(i)).join("");

export const box = (x, y, width, height) => place("M0,0L1,0L1,1L0,1Z", x, y, width, height);

export const band = (top) => box(0, top, WIDTH, HEIGHT - top);

export const DISC =
  "M0,-1C.55,-1 1,-.55 1,0C1,.55 .55,1 0,1C-.55,1 -1,.55 -1,0C-1,-.55 -.55,-1 0,-1Z";

/** Level strokes, each [x, y, length]: ripples and reflections. */
export const dashes = (...list) =>
  list.map(([x, y, length]) => `M${x},${y}L${x + length},${y}`).join("");

// A layer names a tone rather than a colour; the time of day supplies the colours.
export const fill = (tone, d, opacity = 1) => ({ tone, d, opacity });
export const line = (tone, width, d, opacity = 1) => ({ tone, d, opacity, width });
