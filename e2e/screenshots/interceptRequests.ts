import { HTTP_STATUS_BY_ERROR_CODE } from '@rowpad/protocol/errors';

async function interceptRequests(phone, pathname, handleRoute) {
  const matchUrl = (url) => url.pathname === pathname;
  await phone.page.route(matchUrl, handleRoute);
  return () => phone.page.unroute(matchUrl);
}

/** Answers requests for `pathname` in place of the connector. Returns a function that undoes it. */
export function answerRequests(phone, pathname, json, status = 200) {
  const headers = { 'access-control-allow-origin': '*' };
  return interceptRequests(phone, pathname, (route) => route.fulfill({ status, headers, json }));
}

export function refuseRequests(phone, pathname, code) {
  return answerRequests(phone, pathname, { code, message: code }, HTTP_STATUS_BY_ERROR_CODE[code]);
}

/** Delays requests for `pathname` until the returned function is called. */
export async function holdRequests(phone, pathname) {
  let releaseRequests;
  const release = new Promise((resolve) => (releaseRequests = resolve));
  await interceptRequests(phone, pathname, (route) => release.then(() => route.fallback()));
  return releaseRequests;
}
