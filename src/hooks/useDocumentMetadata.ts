/** No-op: Android and iOS have no document. See `useDocumentMetadata.web.ts`. */
export function useDocumentMetadata(_title: string): void {}
