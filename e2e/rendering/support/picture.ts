/** In points from the top left. */
export interface Point {
  x: number;
  y: number;
}

export interface Pixel extends Point {
  red: number;
  green: number;
  blue: number;
  /** The largest of the three channels. */
  brightness: number;
}

/** `data` holds RGBA rows, bottom row first. */
export const createPicture = (
  data: Uint8Array,
  width: number,
  height: number,
  pixelRatio: number,
) => {
  const readPixel = (column: number, row: number): Pixel => {
    const offset = 4 * ((height - 1 - row) * width + column);
    const [red, green, blue] = [data[offset], data[offset + 1], data[offset + 2]];
    const [x, y] = [(column + 0.5) / pixelRatio, (row + 0.5) / pixelRatio];
    return { x, y, red, green, blue, brightness: Math.max(red, green, blue) };
  };
  const center = { x: width / pixelRatio / 2, y: height / pixelRatio / 2 };

  /** Lists the pixels from `innerRadiusPt` to `radiusPt` around `point`; by default, all. */
  const listPixels = (point: Point = center, radiusPt = Infinity, innerRadiusPt = 0) => {
    const pixels: Pixel[] = [];
    const getStart = (valuePt: number) =>
      Math.max(Math.floor((valuePt - radiusPt) * pixelRatio), 0);
    for (
      let row = getStart(point.y);
      row < Math.min((point.y + radiusPt) * pixelRatio, height);
      row += 1
    ) {
      for (
        let column = getStart(point.x);
        column < Math.min((point.x + radiusPt) * pixelRatio, width);
        column += 1
      ) {
        const pixel = readPixel(column, row);
        const distancePt = measureDistance(pixel, point);
        if (distancePt >= innerRadiusPt && distancePt <= radiusPt) pixels.push(pixel);
      }
    }
    if (pixels.length === 0) throw new RangeError(`No pixel is near ${point.x}, ${point.y}`);
    return pixels;
  };

  return {
    data,
    width,
    height,
    center,
    listPixels,
    getPixel: ({ x, y }: Point = center) =>
      readPixel(Math.floor(x * pixelRatio), Math.floor(y * pixelRatio)),
    /** Returns the highest brightness within `radiusPt` of `point`. */
    getPeak: (point: Point = center, radiusPt = 2) => getMaxBrightness(listPixels(point, radiusPt)),
    /** Returns the absolute difference from `other`, which isolates one layer. */
    subtract: (other: { data: Uint8Array }) =>
      createPicture(
        data.map((value, index) => Math.abs(value - other.data[index])),
        width,
        height,
        pixelRatio,
      ),
  };
};

export const measureDistance = (first: Point, second: Point) =>
  Math.hypot(first.x - second.x, first.y - second.y);

export const getMaxBrightness = (pixels: Pixel[]) =>
  pixels.reduce((max, { brightness }) => Math.max(max, brightness), 0);

export const sumBrightness = (pixels: Pixel[]) =>
  pixels.reduce((sum, { brightness }) => sum + brightness, 0);

export const getMeanBrightness = (pixels: Pixel[]) => sumBrightness(pixels) / pixels.length;

export const computeCentroid = (pixels: Pixel[]): Point => {
  const total = sumBrightness(pixels);
  return {
    x: pixels.reduce((sum, { x, brightness }) => sum + x * brightness, 0) / total,
    y: pixels.reduce((sum, { y, brightness }) => sum + y * brightness, 0) / total,
  };
};
