export const LIGHT = {
  page: '#FFFFFF',
  card: '#F5F5F5',
  /** Decoration only: dividers, tracks and placeholders. */
  line: '#CECECE',
  /** The edge of a control, which must be seen. */
  outline: '#8A8A8A',
  accent: '#B93838',
  onAccent: '#FFFFFF',
  accentWash: '#F9ECEC',
  text: '#000000',
  hint: '#4D4A4A',
  inactive: '#6B6B6B',
  scripture: '#363636',
  /** Nearly the accent, so an error always has an icon and words too. */
  danger: '#B3261E',
  live: '#B93838',
  done: '#2E7D32',
  onDone: '#FFFFFF',
  flame: '#D9531E',
  /** Dark in both themes: a white bar would light up a dim room. */
  notice: '#292929',
  onNotice: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.5)',
};

export type Palette = typeof LIGHT;
export type Tone = keyof Palette;

export const DARK: Palette = {
  page: '#151515',
  card: '#292929',
  line: '#3D3D3D',
  outline: '#7A7A7A',
  accent: '#F8F8F8',
  onAccent: '#151515',
  accentWash: '#333333',
  text: '#FFFFFF',
  hint: '#ADADAD',
  inactive: '#A3A3A3',
  scripture: '#D3D3D3',
  danger: '#F2A09B',
  live: '#E88585',
  done: '#6FBF73',
  onDone: '#151515',
  flame: '#FF6B35',
  notice: '#454545',
  onNotice: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.6)',
};
