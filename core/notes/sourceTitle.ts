const MAX_TITLE_LENGTH = 80;

/** On one line, and cut after a whole word where there is one. */
export function titleFromText(text: string): string {
  const characters = Array.from(text.trim().replace(/\s+/g, ' '));
  const start = characters.slice(0, MAX_TITLE_LENGTH).join('');
  return characters.length > MAX_TITLE_LENGTH ? `${start.replace(/ \S*$/, '')}…` : start;
}

export function titleFromLink(link: string): string {
  const { hostname, pathname } = new URL(link);
  return titleFromText(hostname.replace(/^www\./, '') + pathname.replace(/\/$/, ''));
}
