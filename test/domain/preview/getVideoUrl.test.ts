import { getVideoUrl } from '../../../src/domain/preview/getVideoUrl';

it.each([
  ['https://www.youtube.com/watch?v=abc', 'https://www.youtube.com/watch?v=abc'],
  ['www.youtube.com/watch?v=abc', 'https://www.youtube.com/watch?v=abc'],
  ['http://youtu.be/abc', 'https://youtu.be/abc'],
  ['https://youtube.com.example/watch', undefined],
  ['tel:0123', undefined],
])('maps youtubeUri %s to %s', (youtubeUri, expectedUrl) => {
  expect(getVideoUrl({ itemId: 'a', videoItem: { video: { youtubeUri } } })).toBe(expectedUrl);
});
