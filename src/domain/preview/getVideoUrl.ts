import type { Item } from '../forms/types';

const YOUTUBE_URI = /^(?:https?:\/\/)?((?:www\.|m\.)?(?:youtube\.com|youtu\.be)\/\S+)$/;

/** The HTTPS URL of a video item. Google can return `youtubeUri` without a scheme. */
export function getVideoUrl(item: Item): string | undefined {
  const hostAndPath = YOUTUBE_URI.exec(item.videoItem?.video?.youtubeUri ?? '')?.[1];
  return hostAndPath === undefined ? undefined : `https://${hostAndPath}`;
}
