import type { HighlightColor } from '../../core/scripture/highlights';

export const READER_SIZES = {
  small: { label: 'Small', fontSize: 15, lineHeight: 25 },
  medium: { label: 'Medium', fontSize: 17, lineHeight: 28 },
  large: { label: 'Large', fontSize: 20, lineHeight: 32 },
  largest: { label: 'Largest', fontSize: 24, lineHeight: 38 },
} as const;

export type ReaderSize = keyof typeof READER_SIZES;

/** Each paper lays its own colors over the light or the dark palette. */
export const PAPERS = {
  light: { label: 'Light', base: 'light', page: '#F6F7F8', card: '#E9EBEE', scripture: '#1F252C' },
  warm: { label: 'Warm', base: 'light', page: '#F4ECD8', card: '#EEE4CC', scripture: '#2F241B' },
  ink: { label: 'Ink', base: 'dark', page: '#101418', card: '#232A32', scripture: '#E4E8EE' },
  black: { label: 'Black', base: 'dark', page: '#000000', card: '#1F1F1F', scripture: '#D3D3D3' },
} as const;

/** `wash` is translucent, and keeps text readable on every paper. */
export const HIGHLIGHTS: Record<HighlightColor, { label: string; swatch: string; wash: string }> = {
  yellow: { label: 'Yellow', swatch: '#F7D44C', wash: 'rgba(247, 205, 40, 0.3)' },
  green: { label: 'Green', swatch: '#7FD08A', wash: 'rgba(72, 196, 100, 0.28)' },
  blue: { label: 'Blue', swatch: '#82BAF5', wash: 'rgba(72, 156, 250, 0.28)' },
  pink: { label: 'Pink', swatch: '#F59BC0', wash: 'rgba(250, 100, 164, 0.28)' },
};
