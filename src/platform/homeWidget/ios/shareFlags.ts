import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { widgetsDirectory } from 'expo-widgets';

import type { WidgetPair } from '@core/widget/widgetSnapshot';
import { FLAG_IMAGES } from '~/entity/currency';

/** Copies the flags of `pairs` to where the widget extension can read them, and returns their URIs by code. */
export async function shareFlags(pairs: WidgetPair[]): Promise<Record<string, string>> {
  const flagUris: Record<string, string> = {};
  for (const code of new Set(
    pairs.flatMap(({ from, to, cheatSheet }) => [from, to, cheatSheet.to])
  )) {
    const image = FLAG_IMAGES[code];
    if (!image) continue;

    const asset = Asset.fromModule(image);
    const sharedFile = new File(widgetsDirectory, `${asset.name}-${asset.hash}.png`);
    if (!sharedFile.exists) {
      await asset.downloadAsync();
      await new File(asset.localUri ?? asset.uri).copy(sharedFile);
    }
    flagUris[code] = sharedFile.uri;
  }
  return flagUris;
}
