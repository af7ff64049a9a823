import { createImagesJson } from '@/formats/contents-json';

it('sorts and spaces the keys as Xcode does', () => {
  expect(createImagesJson([{ scale: '1x', idiom: 'universal' }])).toBe(`{
  "images" : [
    {
      "idiom" : "universal",
      "scale" : "1x"
    }
  ],
  "info" : {
    "author" : "xcode",
    "version" : 1
  }
}
`);
});

it('keeps a filename that looks like JSON as text', () => {
  const filename = 'a": "b\\.png';

  expect(JSON.parse(createImagesJson([{ filename }])).images).toEqual([{ filename }]);
});
