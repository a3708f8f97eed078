const fontUrlsByPath = import.meta.glob('../../src/assets/fonts/*.ttf', {
  eager: true,
  import: 'default',
  query: '?url',
});

/** Registers each font under its file name, as iOS and Android do. */
export function loadFonts() {
  return Promise.all(
    Object.entries(fontUrlsByPath).map(async ([path, url]) => {
      const family = path.match(/([^/]+)\.ttf$/)[1];
      document.fonts.add(await new FontFace(family, `url(${url})`).load());
    }),
  );
}
