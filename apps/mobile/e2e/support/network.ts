import type { Schemas } from '../../src/shared/api/api-types';
import type { Phone } from './phone';

function matchApiPath({ server }: Phone, pathPrefix: string) {
  return (url: URL) => url.href.startsWith(server.apiUrl + pathPrefix);
}

/** Cuts the network. The preview's own files still load, as the files of an installed app do. */
export async function goOffline({ page, server }: Phone) {
  await page.route(
    (url) => url.origin !== server.apiUrl,
    async (route) => route.fulfill({ response: await route.fetch() }),
  );
  await page.context().setOffline(true);
}

export async function stubResponse(phone: Phone, pathPrefix: string, json: unknown, status = 200) {
  await phone.page.route(matchApiPath(phone, pathPrefix), (route) => route.fulfill({ status, json }));
}

export function failRequests(phone: Phone, pathPrefix: string) {
  const error: Schemas['Error'] = { code: 'authority_unavailable', message: 'stubbed failure' };
  return stubResponse(phone, pathPrefix, error, 503);
}

/** `page.clock` does not drive the browser's request timeout, so this replaces the timeout instead. */
async function dropRequests(phone: Phone, pathPrefix: string, timeoutMs: number) {
  await phone.page.route(matchApiPath(phone, pathPrefix), () => undefined);
  await phone.page.addInitScript(
    ({ urlPrefix, timeout }) => {
      window.XMLHttpRequest = class extends XMLHttpRequest {
        override open(method: string, url: string) {
          super.open(method, url);
          if (url.startsWith(urlPrefix)) this.addEventListener('loadstart', () => (this.timeout = timeout));
        }
      };
    },
    { urlPrefix: phone.server.apiUrl + pathPrefix, timeout: timeoutMs },
  );
}

/** Keeps requests to `pathPrefix` pending. Call it before the launch. */
export function stallRequests(phone: Phone, pathPrefix: string) {
  return dropRequests(phone, pathPrefix, 0);
}

/** Ends requests to `pathPrefix` with an immediate timeout. Call it before the launch. */
export function timeOutRequests(phone: Phone, pathPrefix: string) {
  return dropRequests(phone, pathPrefix, 1);
}
