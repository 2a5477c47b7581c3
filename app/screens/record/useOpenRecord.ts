import { useRouter } from '../common/routes';

/** Goes to Record, back to the one that is open if there is one: two would each hold the note's text. */
export function useOpenRecord(): () => void {
  const router = useRouter();
  return () => router.navigate('Record', undefined, { pop: true });
}
