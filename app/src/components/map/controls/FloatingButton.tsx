import type { ReactElement } from 'react';

import { useCardStyle } from '@components/common/Card';
import {
  GlyphButton,
  type GlyphButtonProps,
} from '@components/common/GlyphButton';

export const FloatingButton = (props: GlyphButtonProps): ReactElement => (
  <GlyphButton style={useCardStyle(true)} {...props} />
);
