import type { ReactElement } from 'react';
import { questionSchema } from '../../../core/jobs/contract';
import { MAX_QUESTION_LENGTH } from '../../../core/limits';
import { titleFromText } from '../../../core/notes/sourceTitle';
import { SourceForm } from './sourceForm';

export const AskScreen = (): ReactElement => (
  <SourceForm
    title="Ask"
    prompt="What are you wondering about?"
    explanation="Ask about a passage, a word or something you heard. The answer is saved as a note."
    field={{ label: 'Your question', multiline: true }}
    hintFor={(text) => `${text.trim().length} of ${MAX_QUESTION_LENGTH} characters`}
    schema={questionSchema}
    noteFrom={(question) => ({ source: 'question', title: titleFromText(question), question })}
  />
);
