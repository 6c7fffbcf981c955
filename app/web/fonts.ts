import icons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';

import bold from '@assets/fonts/Roboto-Bold.ttf';
import medium from '@assets/fonts/Roboto-Medium.ttf';
import regular from '@assets/fonts/Roboto-Regular.ttf';
import { FONTS } from '@assets/theme';

const FILES = {
  MaterialDesignIcons: icons,
  [FONTS.regular]: regular,
  [FONTS.medium]: medium,
  [FONTS.bold]: bold,
};

export const registerFonts = (): void => {
  for (const [family, url] of Object.entries(FILES)) {
    const face = new FontFace(family, `url(${url})`);
    document.fonts.add(face);
    void face.load();
  }
};
