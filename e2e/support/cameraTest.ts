import { mkdir } from 'node:fs/promises';

import { test as baseTest } from '@playwright/test';
import sharp from 'sharp';

const TAG_PHOTO_PATH = `${__dirname}/../../dev/samples/tag.jpg`;

/** Extends the sample tag to a portrait frame of 720 × 1280. One JPEG is a valid MJPEG video. */
async function writeTagVideo(videoPath: string) {
  await sharp(TAG_PHOTO_PATH)
    .resize(640, 480)
    .extend({ left: 40, right: 40, top: 400, bottom: 400, extendWith: 'copy' })
    .jpeg({ quality: 90 })
    .toFile(videoPath);
}

/** Playwright's `test`, in a browser whose camera shows the sample tag. */
export const test = baseTest.extend({
  permissions: [['camera'], { scope: 'test' }],
  launchOptions: async ({ launchOptions }, provideOptions, { project }) => {
    const videoPath = `${project.outputDir}/tag.mjpeg`;
    await mkdir(project.outputDir, { recursive: true });
    await writeTagVideo(videoPath);
    await provideOptions({
      ...launchOptions,
      args: [
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${videoPath}`,
      ],
    });
  },
});
