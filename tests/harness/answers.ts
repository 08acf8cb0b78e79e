import { ERROR_STATUS } from '@field-service/domain';

/* Replies and fates for `Link.fault`. */

export const OFFLINE = { cut: 'request' };

const loginPage = (status = 200) => ({
  status,
  headers: { 'content-type': 'text/html' },
  body: '<!doctype html><title>Guest Wi-Fi</title><h1>Accept the terms to go online</h1>',
});

/** What answers in the server's place on bad networks. */
export const IMPOSTORS = {
  'a login page': { answer: loginPage() },
  'a redirect': { answer: { status: 302, headers: { location: '/portal' }, body: '' } },
  '401 HTML': { answer: loginPage(401) },
  '403 HTML': { answer: loginPage(403) },
  '409 HTML': { answer: loginPage(409) },
  'an empty object': { answer: { status: 200, body: '{}' } },
  'cut-off JSON': {
    alter: ({ status, body }) => ({ status, body: body.subarray(0, body.length >> 1) }),
  },
};

/** An error in the words of our own API. */
export function apiError(code, { status = ERROR_STATUS[code], headers = {} } = {}) {
  const body = JSON.stringify({ error: { code, message: `The store says ${code}.` } });
  return { answer: { status, headers, body } };
}

/** The server's own reply to a batch, with other results. */
export function withResults(edit) {
  return {
    alter(reply) {
      if (reply.status !== 200) return reply;
      const json = JSON.parse(reply.body);
      return { ...reply, body: JSON.stringify({ ...json, results: edit(json.results) }) };
    },
  };
}
