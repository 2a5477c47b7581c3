import { useWindowDimensions } from 'react-native';

/** The screen's width as text finds it: at twice the usual size, half of it. */
export function useTextRoom(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
