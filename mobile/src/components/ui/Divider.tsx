import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles, type Theme } from '../../theme';

export function Divider(): ReactElement {
  return <View style={useStyles(createStyles).line} />;
}

const createStyles = ({ colors, space }: Theme) =>
  StyleSheet.create({
    line: {
      height: StyleSheet.hairlineWidth,
      marginHorizontal: space.lg,
      backgroundColor: colors.divider,
    },
  });
