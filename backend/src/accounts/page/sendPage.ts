import { ERROR_STATUSES } from '@sanwen/core';
import type { ErrorRequestHandler, RequestHandler, Response } from 'express';
import helmet from 'helmet';
import { ApiError } from '../../http/apiError';
import { ASSETS_PATH } from './assets';
import type { PageLanguage } from './text';
import { renderErrorView } from './views';

export const setPageHeaders: RequestHandler = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'none'"],
      scriptSrc: ["'self'"],
      styleSrc: ["'self'"],
      imgSrc: ["'self'"],
      connectSrc: ["'self'"],
      baseUri: ["'none'"],
      formAction: ["'none'"],
      frameAncestors: ["'none'"],
    },
  },
  // A client that opens the page as a popup receives the redirect through `window.opener`.
  crossOriginOpenerPolicy: { policy: 'unsafe-none' },
});

/** Sends `viewsHtml` inside the branded document. */
export function sendPage(response: Response, language: PageLanguage, viewsHtml: string): void {
  response.set('Cache-Control', 'no-store').send(
    /* HTML */ `<!doctype html>
      <html lang="${language}">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <meta name="theme-color" content="#0f172a" />
          <title>Sanwen 三問</title>
          <link rel="icon" href="${ASSETS_PATH}/logo.svg" />
          <link rel="stylesheet" href="${ASSETS_PATH}/signIn.css" />
          <script defer src="${ASSETS_PATH}/index.umd.min.js"></script>
          <script type="module" src="${ASSETS_PATH}/signIn.js"></script>
        </head>
        <body>
          <header>
            <img src="${ASSETS_PATH}/logo.svg" alt="" width="36" height="36" />
            <strong>Sanwen 三問</strong>
            <button type="button" id="language-toggle">
              <span data-language="zh-TW" lang="en">English</span>
              <span data-language="en" lang="zh-TW">中文</span>
            </button>
          </header>
          <main>${viewsHtml}</main>
        </body>
      </html>`,
  );
}

/** Shows a refusal as a page. Other errors go on to the API's handler, which logs them. */
export const handlePageError: ErrorRequestHandler = (error, request, response, next) => {
  if (!(error instanceof ApiError)) return next(error);
  const language = request.acceptsLanguages('zh', 'en') === 'en' ? 'en' : 'zh-TW';
  sendPage(response.status(ERROR_STATUSES[error.code]), language, renderErrorView(error));
};
