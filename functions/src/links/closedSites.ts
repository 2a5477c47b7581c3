import { unusableLink } from '../failure';

/** Their pages hold a title and a description, and keep the sermon itself inside their own player. */
const CLOSED_SITE =
  /(^|\.)((youtube(-nocookie)?|vimeo|facebook|instagram|tiktok|rumble|dailymotion|twitter|x|open\.spotify)\.com|youtu\.be|fb\.watch|twitch\.tv)\.?$/;

export const isClosedSite = ({ hostname }: URL): boolean => CLOSED_SITE.test(hostname);

export function refuseClosedSite(url: URL): void {
  if (isClosedSite(url)) throw unusableLink('Video and streaming sites don’t share their audio.');
}
