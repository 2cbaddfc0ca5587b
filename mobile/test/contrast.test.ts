import { darkColors, lightColors } from '../src/theme/colors';

// axe cannot judge text on a gradient, and every screen has one, so the palette is checked here.

const channels = (hex: string) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));

function over(rgba: string, ground: number[]) {
  const [red, green, blue, alpha = 1] = rgba.match(/[\d.]+/g)!.map(Number);
  return [red!, green!, blue!].map((value, index) => value * alpha + ground[index]! * (1 - alpha));
}

function luminance(rgb: number[]) {
  const [red, green, blue] = rgb
    .map((value) => value / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function contrast(ink: string, ground: number[]) {
  const both = [channels(ink), ground].map((rgb) => luminance(rgb) + 0.05);
  return Math.max(...both) / Math.min(...both);
}

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s text keeps a contrast of 4.5 on every ground', (_name, colors) => {
  const tones = [colors.brand, colors.info, colors.danger, colors.warning, colors.neutral];
  const backdrop = colors.backdrop.map(channels);
  const grounds = [
    ...backdrop,
    ...backdrop.flatMap((ground) => [over(colors.card, ground), over(colors.frost, ground)]),
    ...[colors.surface, ...tones.map(({ soft }) => soft)].map(channels),
  ];
  const inks = [colors.text, colors.muted, ...tones.map(({ text }) => text)];
  const pairs = [
    ...inks.flatMap((ink) => grounds.map((ground) => ({ ink, ground }))),
    ...colors.series.map((fill) => ({ ink: colors.onSeries, ground: channels(fill) })),
    { ink: colors.onPrimary, ground: channels(colors.primary) },
    { ink: colors.onDestructive, ground: channels(colors.destructive) },
    { ink: colors.onToast, ground: channels(colors.toast) },
    { ink: colors.toastAction, ground: channels(colors.toast) },
  ];
  expect(pairs.filter(({ ink, ground }) => contrast(ink, ground) < 4.5)).toEqual([]);
});
