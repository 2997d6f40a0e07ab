import { PHOTO_LONGEST_EDGE } from '@eqi/core/limits';

export const JPEG_QUALITY = 0.8;

/** The size at which a picture is kept. A small one is never enlarged. */
export function keptSize({ width, height }) {
  const scale = Math.min(1, PHOTO_LONGEST_EDGE / Math.max(width, height));
  const scaled = (edge) => Math.max(1, Math.round(edge * scale));
  return { width: scaled(width), height: scaled(height) };
}
