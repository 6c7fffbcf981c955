import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@assets/theme';
import { useTextScale } from '@components/common/useTextScale';
import { Words } from '@components/common/Words';
import { spokenList } from '@utils/windText';

/** Larger text would leave no room for the map. */
export const COLUMN_LARGEST_SCALE = 1.3;
export const COLUMN_WIND_SIZE = 20;
/** Two winds in km/h must fit side by side on a small phone. */
export const COLUMN_WIND_SCALE = 1.1;

interface Props {
  testID: string;
  caption: string;
  /** Read aloud, and shown when there is no wind to draw. */
  words: string;
  children: ReactNode;
}

/** One side of the comparison. It keeps its height from frame to frame. */
export const WindColumn = ({
  testID,
  caption,
  words,
  children,
}: Props): ReactElement => {
  const { quiet } = usePalette();
  const minHeight = 36 * useTextScale(COLUMN_LARGEST_SCALE);
  return (
    <View
      accessible
      role="img"
      aria-label={spokenList(caption, words)}
      testID={testID}
      style={styles.column}>
      <Words
        size={12}
        weight="medium"
        color={quiet}
        largestScale={COLUMN_LARGEST_SCALE}>
        {caption}
      </Words>
      <View style={[styles.wind, { minHeight }]}>
        {children || <Words largestScale={COLUMN_LARGEST_SCALE}>{words}</Words>}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  column: { flexGrow: 1, flexBasis: 0, gap: 2 },
  wind: { alignItems: 'flex-start', justifyContent: 'center' },
});
