import { type ReactElement, useState } from 'react';
import { EmptyState } from '../../components/states';
import { findCard, insertCard, rewriteCard } from '../../db/cards';
import type { Flashcard } from '../../db/schema';
import { useLibraryQuery } from '../../store/queries';
import { useServices } from '../../store/services';
import { removeCard } from '../../workflows/cards/removeCard';
import { Loaded } from '../common/loaded';
import { Page } from '../common/page';
import type { ScreenProps } from '../common/routes';
import { CardForm } from './cardForm';

function ExistingCard({ cardId }: { cardId: string }): ReactElement {
  const services = useServices();
  const query = useLibraryQuery(['card', cardId], (db) => findCard(db, cardId), { gcTime: 0 });
  // Held as first read, so that the form stays up while the screen closes after a delete.
  const [card, setCard] = useState<Flashcard | null>(null);
  if (!card && query.data) setCard(query.data);

  return card ? (
    <CardForm
      title="Edit card"
      text={card}
      onSave={(text) => rewriteCard(services.library.db, card, text)}
      onDelete={() => removeCard(services, card)}
    />
  ) : (
    <Page title="Edit card">
      <Loaded query={query}>
        {() => <EmptyState icon="layers-outline" title="This card was deleted" />}
      </Loaded>
    </Page>
  );
}

export function CardEditorScreen({ route: { params } }: ScreenProps<'CardEditor'>): ReactElement {
  const { library, clock } = useServices();
  return 'cardId' in params ? (
    <ExistingCard cardId={params.cardId} />
  ) : (
    <CardForm
      title="New card"
      onSave={(text) => insertCard(library.db, { ...text, noteId: params.noteId }, clock.now())}
    />
  );
}
