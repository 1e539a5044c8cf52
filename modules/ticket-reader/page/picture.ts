import { bitmapOf, type Bitmap } from '../image/bitmap';

/** Where a PNG file keeps these, in bytes from its start. */
const PNG = { width: 16, height: 20, end: 24 };
const PNG_SIGNATURE = 0x89504e47;

/** A small PNG file can be so many pixels that the browser will not load it to tell its size. */
export async function pixelsInPng(file: Blob): Promise<number> {
  const header = new DataView(await file.slice(0, PNG.end).arrayBuffer());
  const isPng = header.byteLength === PNG.end && header.getUint32(0) === PNG_SIGNATURE;
  return isPng ? header.getUint32(PNG.width) * header.getUint32(PNG.height) : 0;
}

/** Null when the file is no image. Loading reads its size, and leaves decoding for drawing. */
export function loadPicture(url: string): Promise<HTMLImageElement | null> {
  return new Promise((resolve) => {
    const picture = new Image();
    picture.onload = () => resolve(picture);
    picture.onerror = () => resolve(null);
    picture.src = url;
  });
}

/** The rows of the scaled picture from `top` to `bottom`. */
export function drawRows(
  picture: HTMLImageElement,
  scale: number,
  top: number,
  bottom: number,
): Bitmap {
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.floor(picture.width * scale));
  canvas.height = Math.max(1, Math.floor(Math.min(bottom, picture.height * scale) - top));
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('No canvas to draw on');
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(picture, 0, -top, picture.width * scale, picture.height * scale);
  const bitmap = bitmapOf(context.getImageData(0, 0, canvas.width, canvas.height));
  // iOS limits the memory of all canvases together, and is slow to collect them.
  canvas.width = 0;
  return bitmap;
}
