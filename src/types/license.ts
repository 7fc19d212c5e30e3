/** Third-party licenses. Most texts share paragraphs, so each paragraph is stored once. */
export interface LicenseList {
  paragraphs: string[];
  notices: { packageNames: string[]; paragraphIndexes: number[] }[];
}
