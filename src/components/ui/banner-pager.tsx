import { type ReactElement, useState } from 'react';

import { Banner, type BannerContent } from './banner';
import { TextButton } from './text-button';

/** Shows one banner at a time, so that any number of them takes the same space. A change returns to the first. */
export function BannerPager({ banners }: { banners: BannerContent[] }): ReactElement | null {
  const listKey = banners.map((banner) => banner.message).join('\n');
  const [page, setPage] = useState({ listKey, index: 0 });
  const index = page.listKey === listKey ? page.index : 0;
  const banner = banners[index];
  if (!banner) return null;

  const pager = banners.length > 1 && (
    <TextButton
      label={`${index + 1} of ${banners.length}  ›`}
      accessibilityLabel="Next message"
      tone="secondary"
      onPress={() => setPage({ listKey, index: (index + 1) % banners.length })}
    />
  );
  return <Banner {...banner} pager={pager} />;
}
