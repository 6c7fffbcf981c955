// Writes the icon for Android, iOS and the web. CHROMIUM_PATH names the browser that draws the PNGs.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { PNG } from 'pngjs';
import { ANDROID_ICONS, iconSvg } from './icon';

const PNG_SIZES = {
  'ios/LiveWind/Images.xcassets/AppIcon.appiconset/icon.png': 1024,
  'ios/LiveWindWatch/Images.xcassets/AppIcon.appiconset/icon.png': 1024,
  'web/public/apple-touch-icon.png': 180,
};

const writeInApp = (file: string, content: string | Buffer): void => {
  const target = path.resolve(import.meta.dirname, '../../app', file);
  mkdirSync(path.dirname(target), { recursive: true });
  writeFileSync(target, content);
};

writeInApp('web/public/icon.svg', iconSvg(16));
for (const [file, xml] of Object.entries(ANDROID_ICONS)) {
  writeInApp(`android/app/src/main/res/${file}`, xml);
}

const browser = await chromium.launch({
  executablePath: process.env.CHROMIUM_PATH,
});
for (const [file, size] of Object.entries(PNG_SIZES)) {
  const page = await browser.newPage({
    viewport: { width: size, height: size },
  });
  // iOS rounds the corners itself, and the App Store refuses an alpha channel.
  await page.setContent(`<body style="margin:0">${iconSvg(0)}`);
  const picture = PNG.sync.read(await page.screenshot());
  writeInApp(file, PNG.sync.write(picture, { colorType: 2 }));
}
await browser.close();
