import { createRequire } from 'node:module';
import { resolve } from 'node:path';

import { build } from 'esbuild';

const OUTPUT_PATH = resolve('.cache/drawWidgets.cjs');

/** The slice's index also exports screens' components, which Node cannot load. */
const flagImagesPlugin = {
  name: 'flagImages',
  setup: ({ onResolve }) =>
    onResolve({ filter: /^~\/entity\/currency$/ }, () => ({
      path: resolve('src/entity/currency/ui/generated/flagImages.ts'),
    })),
};

/** Bundles `drawWidgets` for Node, since the widget code imports React Native and PNG files. */
export async function loadWidgetDrawer() {
  await build({
    entryPoints: ['test/widgets/pictures/drawWidgets.ts'],
    outfile: OUTPUT_PATH,
    bundle: true,
    platform: 'node',
    jsx: 'automatic',
    alias: { 'react-native': 'react-native-web' },
    loader: { '.png': 'dataurl' },
    plugins: [flagImagesPlugin],
  });
  return createRequire(__filename)(OUTPUT_PATH).drawWidgets;
}
