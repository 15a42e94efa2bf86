import sharp from 'sharp';
import { expect, it } from 'vitest';
import { resizeImage } from './resize';

const picture = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } })
    .jpeg({ optimiseCoding: false })
    .toBuffer();

it.each([
  [
    [1800, 1200],
    [900, 600],
  ],
  [
    [200, 300],
    [200, 300],
  ],
])('fits a picture of %j into %j', async (given, [width, height]) => {
  const resized = await resizeImage(await picture(...given));
  expect(await sharp(resized).metadata()).toMatchObject({ format: 'webp', width, height });
});

it('refuses a picture of over 50 megapixels from its header alone', async () => {
  const jpeg = await picture(16, 16);
  const frame = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(7100, frame + 5);
  jpeg.writeUInt16BE(7100, frame + 7);
  await expect(resizeImage(jpeg)).rejects.toThrow(/pixel limit/);
});

it.each([
  '<html>Not found</html>',
  '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
])('refuses %s', async (text) => {
  await expect(resizeImage(Buffer.from(text))).rejects.toThrow(/unsupported|not accepted/);
});
