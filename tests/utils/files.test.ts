import { getUploadImageSize } from '@/utils/files';

test.each([
  [
    { width: 8000, height: 6000 },
    { width: 2582, height: 1937 },
  ],
  [
    { width: 1170, height: 8000 },
    { width: 856, height: 5848 },
  ],
  [
    { width: 640, height: 480 },
    { width: 640, height: 480 },
  ],
])('an image of %j is uploaded at %j', (size, expectedSize) => {
  expect(getUploadImageSize(size)).toEqual(expectedSize);
});
