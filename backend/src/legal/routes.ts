import type { EndpointRouter } from '../http/endpointRouter';
import { CHINESE_DOCUMENTS } from './chinese';
import { LEGAL_DOCUMENT_NAMES, type LegalDocuments } from './documents';
import { ENGLISH_DOCUMENTS } from './english';

const DOCUMENTS_BY_LANGUAGE = { en: ENGLISH_DOCUMENTS, 'zh-TW': CHINESE_DOCUMENTS };

const STYLESHEET = `
  body { max-width: 40rem; margin: auto; padding: 24px; background: #0f172a; color: #cbd5e1; font: 16px/1.7 system-ui, sans-serif }
  header { color: #38bdf8; font-weight: 800 }
  h1, h2 { color: #f8fafc; line-height: 1.3 }
  h2 { margin: 1.6em 0 0; font-size: 1.1rem }
  p { margin-top: 0.4em }`;

function renderDocument(language: string, { title, sections }: LegalDocuments['terms']): string {
  return /* HTML */ `<!doctype html>
    <html lang="${language}">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>${title} · Sanwen</title>
      <style>
        ${STYLESHEET}
      </style>
      <header>Sanwen 三問</header>
      <main>
        <h1>${title}</h1>
        ${sections.map(([heading, text]) => `<h2>${heading}</h2><p>${text}</p>`).join('')}
      </main>
    </html>`;
}

export function mountLegalRoutes({ expressRouter }: EndpointRouter): void {
  for (const [language, documents] of Object.entries(DOCUMENTS_BY_LANGUAGE)) {
    for (const name of LEGAL_DOCUMENT_NAMES) {
      expressRouter.get(`/legal/${language}/${name}`, (_request, response) => {
        response.send(renderDocument(language, documents[name]));
      });
    }
  }
}
