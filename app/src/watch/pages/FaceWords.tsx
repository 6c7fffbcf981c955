import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FACE } from '@assets/watchTheme';
import { Words, type WordsProps } from '@components/common/Words';

/** Wear OS's own largest text size is about this. */
const LARGEST_SCALE = 1.25;

export const FaceWords = ({ style, ...words }: WordsProps): ReactElement => (
  <Words
    color={FACE.text}
    weight="medium"
    largestScale={LARGEST_SCALE}
    style={[styles.centred, style]}
    {...words}
  />
);

const styles = StyleSheet.create({ centred: { textAlign: 'center' } });
