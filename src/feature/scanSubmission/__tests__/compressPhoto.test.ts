import { compressPhoto } from '../model/compressPhoto';

it.each([
  ['4000x3000', '1600x1200 at quality 0.7'],
  ['3000x4000', '1200x1600 at quality 0.7'],
  ['800x600', '800x600 at quality 0.7'],
])('writes a %s photo as %s', async (size, expected) => {
  const { base64 } = await compressPhoto(`file:///photo-${size}.jpg`);

  expect(atob(base64)).toBe(expected);
});
