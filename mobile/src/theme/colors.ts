export type Tone = 'brand' | 'info' | 'danger' | 'warning' | 'neutral';

export interface ToneColors {
  /** Readable on the backdrop, on cards and on `soft`. */
  text: string;
  /** For bars, dots and borders; too bright for text. */
  fill: string;
  soft: string;
}

export interface Colors extends Record<Tone, ToneColors> {
  backdrop: readonly [string, string, string];
  /** Beside the app's column on a wide screen. */
  surround: string;
  card: string;
  cardBorder: string;
  /** Opaque: sheets, dialogs and inputs. */
  surface: string;
  frost: string;
  divider: string;
  inputBorder: string;
  scrim: string;
  text: string;
  muted: string;
  placeholder: string;
  primary: string;
  onPrimary: string;
  destructive: string;
  onDestructive: string;
  toast: string;
  onToast: string;
  toastAction: string;
  /** One for each of a house's twelve members, or each series of a chart. Holds `onSeries` text. */
  series: readonly [string, ...string[]];
  onSeries: string;
}

export const lightColors: Colors = {
  brand: { text: '#166534', fill: '#22C55E', soft: '#D3F5DF' },
  info: { text: '#1D4ED8', fill: '#3B82F6', soft: '#DFEBFE' },
  danger: { text: '#B91C1C', fill: '#EF4444', soft: '#FEE7E7' },
  warning: { text: '#92400E', fill: '#F59E0B', soft: '#FEF1C7' },
  neutral: { text: '#434B56', fill: '#8A949F', soft: '#E8EFEB' },
  backdrop: ['#C9F2DA', '#F3FBF6', '#CDF4DD'],
  surround: '#E6F4EC',
  card: 'rgba(255, 255, 255, 0.78)',
  cardBorder: 'rgba(34, 197, 94, 0.18)',
  surface: '#FFFFFF',
  frost: 'rgba(252, 255, 253, 0.88)',
  divider: 'rgba(22, 60, 40, 0.1)',
  inputBorder: '#B5CBBE',
  scrim: 'rgba(12, 28, 20, 0.45)',
  text: '#1A1C21',
  muted: '#525C66',
  placeholder: '#6D7781',
  primary: '#15803D',
  onPrimary: '#FFFFFF',
  destructive: '#C62222',
  onDestructive: '#FFFFFF',
  toast: '#17241D',
  onToast: '#FFFFFF',
  toastAction: '#86EFAC',
  // prettier-ignore
  series: [
    '#15803D', '#2563EB', '#B45309', '#7C3AED', '#BE185D', '#0E7490',
    '#4D7C0F', '#4338CA', '#C2410C', '#A21CAF', '#0F766E', '#57534E',
  ],
  onSeries: '#FFFFFF',
};

export const darkColors: Colors = {
  brand: { text: '#4ADE80', fill: '#4ADE80', soft: '#17452B' },
  info: { text: '#7DB6FB', fill: '#60A5FA', soft: '#1B3152' },
  danger: { text: '#FA8A8A', fill: '#F87171', soft: '#42212A' },
  warning: { text: '#FBBF24', fill: '#FBBF24', soft: '#413316' },
  neutral: { text: '#CBD3DA', fill: '#8793A0', soft: '#2E3942' },
  backdrop: ['#123A24', '#14211C', '#1D1830'],
  surround: '#0B1210',
  card: 'rgba(32, 41, 50, 0.78)',
  cardBorder: 'rgba(74, 222, 128, 0.16)',
  surface: '#1A2329',
  frost: 'rgba(26, 34, 41, 0.9)',
  divider: 'rgba(255, 255, 255, 0.1)',
  inputBorder: '#4A5A61',
  scrim: 'rgba(0, 0, 0, 0.62)',
  text: '#FFFFFF',
  muted: '#AEB9C0',
  placeholder: '#8793A0',
  primary: '#4ADE80',
  onPrimary: '#06240F',
  destructive: '#F87171',
  onDestructive: '#2B0707',
  toast: '#EAF7EF',
  onToast: '#1A1C21',
  toastAction: '#166534',
  // prettier-ignore
  series: [
    '#4ADE80', '#60A5FA', '#FBBF24', '#B79CFB', '#F472B6', '#22D3EE',
    '#A3E635', '#A5B4FC', '#FB923C', '#E879F9', '#5EEAD4', '#D6D3D1',
  ],
  onSeries: '#10171B',
};

export function seriesColor(colors: Colors, index: number): string {
  return colors.series[index % colors.series.length] ?? colors.series[0];
}

/** The colour of text or an icon in a tone. */
export function inkOf(colors: Colors, tone?: Tone | 'muted'): string {
  if (!tone) return colors.text;
  return tone === 'muted' ? colors.muted : colors[tone].text;
}
