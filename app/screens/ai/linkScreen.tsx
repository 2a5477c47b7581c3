import type { ReactElement } from 'react';
import { linkSchema } from '../../../core/jobs/contract';
import { titleFromLink } from '../../../core/notes/sourceTitle';
import { SourceForm } from './sourceForm';

export const LinkScreen = (): ReactElement => (
  <SourceForm
    title="Link"
    prompt="Add a sermon from the web"
    explanation="Paste a link to an article, an audio file, or a podcast episode or feed. Video sites and pages behind a login can’t be read."
    field={{
      label: 'Link',
      placeholder: 'https://',
      inputMode: 'url',
      autoCapitalize: 'none',
      autoCorrect: false,
      returnKeyType: 'go',
    }}
    schema={linkSchema}
    noteFrom={(linkUrl) => ({ source: 'link', title: titleFromLink(linkUrl), linkUrl })}
  />
);
