import { type ReactElement, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { FACE } from '@assets/watchTheme';

import { GearPage } from './GearPage';
import { WindPage } from './WindPage';

/**
 * A native scroll view, and no gesture of our own: Wear OS asks it whether it can still scroll, and closes the app
 * on a swipe to the right only when it cannot.
 */
export const WatchPager = (): ReactElement => {
  const pager = useRef<ScrollView>(null);
  const [{ width, height }, setFace] = useState({ width: 0, height: 0 });
  const turnTo = (page: number): void =>
    pager.current?.scrollTo({ x: page * width });
  return (
    <ScrollView
      ref={pager}
      testID="watch-pager"
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      onLayout={({ nativeEvent }) => setFace(nativeEvent.layout)}
      style={styles.face}>
      {width > 0 &&
        [WindPage, GearPage].map((Page, page) => (
          <Page
            key={page}
            face={{ width, height }}
            onTurn={() => turnTo(1 - page)}
          />
        ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  face: { flex: 1, backgroundColor: FACE.ground },
});
