export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rect = Point & Size;

export function createRect({ width, height }: Size): Rect {
  return { x: 0, y: 0, width, height };
}

export function createSquare(side: number): Size {
  return { width: side, height: side };
}

export function getCenter(rect: Rect): Point {
  return { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 };
}

export function getShortSide(size: Size): number {
  return Math.min(size.width, size.height);
}

export function getLongSide(size: Size): number {
  return Math.max(size.width, size.height);
}

export function scaleSize(size: Size, scale: number): Size {
  return { width: size.width * scale, height: size.height * scale };
}

export function scaleRect(rect: Rect, scale: number): Rect {
  return { x: rect.x * scale, y: rect.y * scale, width: rect.width * scale, height: rect.height * scale };
}

/** Rounds to whole pixels, with a minimum of one. */
export function roundSize(size: Size): Size {
  return { width: Math.max(1, Math.round(size.width)), height: Math.max(1, Math.round(size.height)) };
}

export function centerRect({ width, height }: Size, frame: Rect): Rect {
  return { x: frame.x + (frame.width - width) / 2, y: frame.y + (frame.height - height) / 2, width, height };
}

/** A negative `inset` grows the rectangle. */
export function insetRect(rect: Rect, inset: number): Rect {
  return { x: rect.x + inset, y: rect.y + inset, width: rect.width - 2 * inset, height: rect.height - 2 * inset };
}

export function uniteRects(first: Rect, second: Rect): Rect {
  const x = Math.min(first.x, second.x);
  const y = Math.min(first.y, second.y);
  const right = Math.max(first.x + first.width, second.x + second.width);
  const bottom = Math.max(first.y + first.height, second.y + second.height);
  return { x, y, width: right - x, height: bottom - y };
}

export function getFitScale(content: Size, frame: Size): number {
  return Math.min(frame.width / content.width, frame.height / content.height);
}

export function getFillScale(content: Size, frame: Size): number {
  return Math.max(frame.width / content.width, frame.height / content.height);
}

export function fitSize(content: Size, frame: Size): Size {
  return scaleSize(content, getFitScale(content, frame));
}

/** Aspect fit. The size and the margins are whole pixels, so the edges stay sharp. */
export function getFitRect(content: Size, frame: Rect): Rect {
  const { width, height } = roundSize(fitSize(content, frame));
  const x = frame.x + Math.trunc((frame.width - width) / 2);
  const y = frame.y + Math.trunc((frame.height - height) / 2);
  return { x, y, width, height };
}

/** Aspect fill: the result covers `frame` and overflows it on one axis. */
export function getFillRect(content: Size, frame: Rect): Rect {
  return centerRect(scaleSize(content, getFillScale(content, frame)), frame);
}

/** Scales `size` down, never up, until its long side is at most `maxSide`. */
export function limitSize(size: Size, maxSide: number): Size {
  return roundSize(scaleSize(size, Math.min(1, getFitScale(size, createSquare(maxSide)))));
}
