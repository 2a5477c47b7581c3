import type { ReactElement } from 'react';
import { plural } from '../../../core/plural';
import { Banner } from '../../components/banner';
import { countStaleNotes } from '../../db/noteIndex';
import { useLibraryQuery } from '../../store/queries';

/** Fewer are indexed before the banner could be read. */
const WORTH_TELLING = 10;

/** After a restore, says why a search may not find everything yet. */
export function IndexingBanner(): ReactElement | null {
  const { data: left = 0 } = useLibraryQuery(['staleNotes'], countStaleNotes);
  return left < WORTH_TELLING ? null : (
    <Banner
      icon="hourglass-outline"
      message={`Search is still reading ${plural(left, 'note')}. More may turn up.`}
    />
  );
}
