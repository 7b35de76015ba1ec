import { files } from './files.js';

test('a file is kept in the document folder until it is removed', async () => {
  expect(await files.uriOf('picture-1')).toBeNull();
  await files.write('picture-1', Uint8Array.of(1, 2, 3));
  expect([...(await files.read('picture-1'))]).toEqual([1, 2, 3]);
  expect(await files.list()).toEqual(['picture-1']);
  expect(await files.uriOf('picture-1')).toMatch(/document.*\/files\/picture-1$/i);

  await files.remove('picture-1');
  await files.remove('picture-1');
  expect(await files.exists('picture-1')).toBe(false);
});
