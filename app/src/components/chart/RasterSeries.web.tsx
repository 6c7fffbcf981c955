import {
  AlphaType,
  ColorType,
  drawAsPicture,
  Skia,
  type SkPicture,
} from '@shopify/react-native-skia';
import { memo, type ReactElement, useLayoutEffect, useRef } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { type SeriesProps, WindSeries } from './WindSeries';

const paint = (
  canvas: HTMLCanvasElement,
  picture: SkPicture,
  density: number
): void => {
  const { width, height } = canvas;
  const surface = Skia.Surface.Make(width, height);
  if (!surface) return;
  const sheet = surface.getCanvas();
  sheet.scale(density, density);
  sheet.drawPicture(picture);
  const image = surface.makeImageSnapshot();
  const pixels = image.readPixels(0, 0, {
    width,
    height,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  if (pixels)
    canvas
      .getContext('2d')
      ?.putImageData(
        new ImageData(new Uint8ClampedArray(pixels), width, height),
        0,
        0
      );
  image.dispose();
  surface.dispose();
};

/** Draws the series on the CPU. Skia's own canvas compiles its shaders anew for each chart, which takes far longer. */
export const RasterSeries = memo(
  ({ plot, readings, live }: SeriesProps): ReactElement => {
    const canvas = useRef<HTMLCanvasElement>(null);
    const density = useWindowDimensions().scale;
    const scheme = useColorScheme();
    const { width, height } = plot;

    useLayoutEffect(() => {
      let isCurrent = true;
      void drawAsPicture(
        <WindSeries headless plot={plot} readings={readings} live={live} />
      ).then((picture) => {
        if (isCurrent && canvas.current)
          paint(canvas.current, picture, density);
        picture.dispose();
      });
      return () => {
        isCurrent = false;
      };
    }, [plot, readings, live, density, scheme]);

    return (
      <canvas
        ref={canvas}
        width={Math.round(width * density)}
        height={Math.round(height * density)}
        style={{ width, height }}
      />
    );
  }
);
