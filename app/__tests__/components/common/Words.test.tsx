import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { Words } from '@components/common/Words';

const lineHeightOf = (testID: string) =>
  StyleSheet.flatten(screen.getByTestId(testID).props.style).lineHeight;

it('leaves the height of a line to the outer text, so that a small unit cannot clip a large number', () => {
  render(
    <Words testID="speed" size={64} largestScale={1}>
      22
      <Words testID="unit">kt</Words>
    </Words>
  );
  expect(lineHeightOf('speed')).toBe(80);
  expect(lineHeightOf('unit')).toBeUndefined();
});
