import type { ReactElement } from 'react';

import { usePalette } from '@assets/theme';

import { Words, type WordsProps } from './Words';

export const Heading = (props: WordsProps): ReactElement => (
  <Words
    role="heading"
    size={18}
    weight="bold"
    color={usePalette().title}
    {...props}
  />
);
