import type { ReactElement } from 'react';
import { Linking, Platform, StyleSheet } from 'react-native';

import { usePalette } from '@assets/theme';

import { Tappable } from './Tappable';
import { Words } from './Words';

interface Props {
  url: string;
  title: string;
  size?: number;
  largestScale?: number;
}

export const WebLink = ({ url, title, ...type }: Props): ReactElement => {
  const opens =
    Platform.OS === 'web'
      ? { href: url, hrefAttrs: { target: '_blank', rel: 'noopener' } }
      : { onPress: () => Linking.openURL(url) };
  return (
    <Tappable role="link" style={styles.link} {...opens}>
      <Words color={usePalette().action} style={styles.title} {...type}>
        {title}
      </Words>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  link: { flexShrink: 1 },
  title: { textDecorationLine: 'underline' },
});
