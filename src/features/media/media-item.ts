import type { MediaType } from "@kithline/domain/media/media";

export interface MediaItem {
  mediaUrl: string;
  mediaType: MediaType;
}
