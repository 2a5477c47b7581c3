-- Holds only the index; the text itself stays in the notes' own tables.
CREATE VIRTUAL TABLE note_search USING fts5(
  text, content = '', contentless_delete = 1, tokenize = 'unicode61 remove_diacritics 2'
);

-- Triggers mark the parts of a note that are stale. The bits are NOTE_PART in app/db/schema/noteIndex.ts.
CREATE TRIGGER note_added AFTER INSERT ON notes BEGIN
  INSERT INTO indexed_notes (note_id, stale, precedence)
  VALUES (new.id, 1 | 2, (new.pinned << 50) + new.created_at);
END;

CREATE TRIGGER note_reordered AFTER UPDATE OF pinned, created_at ON notes BEGIN
  UPDATE indexed_notes SET precedence = (new.pinned << 50) + new.created_at WHERE note_id = new.id;
END;

CREATE TRIGGER note_heading_changed
AFTER UPDATE OF title, title_is_automatic, speaker, series, question, scan_ref ON notes BEGIN
  UPDATE indexed_notes SET stale = stale | 1 WHERE note_id = new.id;
END;

CREATE TRIGGER note_text_changed AFTER UPDATE OF user_text, paragraph_times ON notes BEGIN
  UPDATE indexed_notes SET stale = stale | 2 WHERE note_id = new.id;
END;

CREATE TRIGGER result_added AFTER INSERT ON ai_results BEGIN
  UPDATE indexed_notes SET stale = stale | 4 | 32 WHERE note_id = new.note_id;
END;

CREATE TRIGGER result_changed
AFTER UPDATE OF summary, takeaways, "references", insights, prompts, prayer ON ai_results BEGIN
  UPDATE indexed_notes SET stale = stale | 4 WHERE note_id = new.note_id;
END;

CREATE TRIGGER transcript_changed AFTER UPDATE OF transcript ON ai_results
WHEN new.transcript IS NOT old.transcript BEGIN
  UPDATE indexed_notes SET stale = stale | 32 WHERE note_id = new.note_id;
END;

CREATE TRIGGER result_removed AFTER DELETE ON ai_results BEGIN
  UPDATE indexed_notes SET stale = stale | 4 | 32 WHERE note_id = old.note_id;
END;

CREATE TRIGGER slide_added AFTER INSERT ON attachments BEGIN
  UPDATE indexed_notes SET stale = stale | 8 WHERE note_id = new.note_id;
END;

CREATE TRIGGER slide_changed AFTER UPDATE OF note_id, text, at_sec ON attachments BEGIN
  UPDATE indexed_notes SET stale = stale | 8 WHERE note_id IN (old.note_id, new.note_id);
END;

CREATE TRIGGER slide_removed AFTER DELETE ON attachments BEGIN
  UPDATE indexed_notes SET stale = stale | 8 WHERE note_id = old.note_id;
END;

CREATE TRIGGER card_added AFTER INSERT ON flashcards BEGIN
  UPDATE indexed_notes SET stale = stale | 16 WHERE note_id = new.note_id;
END;

CREATE TRIGGER card_changed AFTER UPDATE OF note_id, front, back ON flashcards BEGIN
  UPDATE indexed_notes SET stale = stale | 16 WHERE note_id IN (old.note_id, new.note_id);
END;

CREATE TRIGGER card_removed AFTER DELETE ON flashcards BEGIN
  UPDATE indexed_notes SET stale = stale | 16 WHERE note_id = old.note_id;
END;

-- FTS5 keeps a deleted row's words until it next merges, so the last note to go empties it outright.
CREATE TRIGGER note_unindexed AFTER DELETE ON indexed_notes BEGIN
  DELETE FROM note_search WHERE rowid BETWEEN old.key * 64 AND old.key * 64 + 63;
  INSERT INTO note_search (note_search) SELECT 'delete-all' WHERE NOT EXISTS (SELECT 1 FROM indexed_notes);
END;
