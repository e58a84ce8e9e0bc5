interface LegalDocument {
  title: string;
  sections: [heading: string, text: string][];
}

export const LEGAL_DOCUMENT_NAMES = ['disclaimer', 'terms', 'privacy'] as const;

export type LegalDocuments = Record<(typeof LEGAL_DOCUMENT_NAMES)[number], LegalDocument>;
