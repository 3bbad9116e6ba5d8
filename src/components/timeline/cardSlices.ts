import { StyleSheet } from 'react-native';
import { radius, space } from '@/theme/tokens';

const side = {
  marginHorizontal: space.lg,
  paddingHorizontal: space.md,
  paddingVertical: space.xs / 2,
  borderLeftWidth: 1,
  borderRightWidth: 1,
  borderTopWidth: 1,
  flexWrap: 'wrap',
  alignContent: 'center',
  columnGap: space.sm,
  rowGap: 0,
} as const;
const top = {
  marginTop: space.xs,
  paddingVertical: space.sm,
  borderTopLeftRadius: radius.card,
  borderTopRightRadius: radius.card,
};
const bottom = {
  marginBottom: space.xs,
  borderBottomWidth: 1,
  borderBottomLeftRadius: radius.card,
  borderBottomRightRadius: radius.card,
};

/** Each list row draws its own slice of a card. A shadow would show the seams, so it has a border. */
export const cardSlices = StyleSheet.create({
  first: { ...side, ...top },
  middle: side,
  last: { ...side, ...bottom },
  whole: { ...side, ...top, ...bottom },
});
export type CardSlice = keyof typeof cardSlices;
