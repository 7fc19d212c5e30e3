/** One SVG path in a 24×24 view box. */
export interface ArtworkPath {
  d: string;
  /** When set, the path is stroked with round caps and joins; otherwise it is filled. */
  strokeWidth?: number;
}

/** A single-color drawing. */
export type Artwork = ArtworkPath[];
