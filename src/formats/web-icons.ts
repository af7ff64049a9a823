interface ManifestIcon {
  filename: string;
  sidePx: number;
  isMaskable: boolean;
}

export const FAVICON_FILENAME = 'favicon.ico';
export const MANIFEST_FILENAME = 'site.webmanifest';

export const LINK_TAGS_HTML = `<link rel="icon" href="/${FAVICON_FILENAME}" sizes="16x16 32x32 48x48">
<link rel="apple-touch-icon" href="/apple-touch-icon.png">
<link rel="manifest" href="/${MANIFEST_FILENAME}">
`;

export function createWebManifest(icons: ManifestIcon[], backgroundColor: string): string {
  const manifest = {
    icons: icons.map(({ filename, sidePx, isMaskable }) => ({
      src: filename,
      sizes: `${sidePx}x${sidePx}`,
      type: 'image/png',
      purpose: isMaskable ? 'maskable' : 'any',
    })),
    background_color: backgroundColor,
    display: 'standalone',
  };
  return `${JSON.stringify(manifest, null, 2)}\n`;
}
