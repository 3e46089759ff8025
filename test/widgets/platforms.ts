import { placeAndroidWidget } from './placeAndroidWidget';
import { placeIosWidget } from './placeIosWidget';

function createPlatform(name, placeWidget) {
  async function showWidget(kind, snapshot, options) {
    const widget = placeWidget(kind, options);
    await widget.publishSnapshot(snapshot);
    return widget;
  }
  return { name, showWidget };
}

export const IOS = createPlatform('iOS', placeIosWidget);
export const ANDROID = createPlatform('Android', placeAndroidWidget);
export const PLATFORMS = [IOS, ANDROID];
