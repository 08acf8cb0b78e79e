import { PASSWORD } from './command';

/** Calls the API with this token. A reply that is not a success throws. */
export function apiWith(url, token) {
  const call = async (method, path, body = undefined) => {
    const json = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(json && { 'content-type': 'application/json' }),
      },
      body: json ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path}: ${response.status} ${text}`);
    return text ? JSON.parse(text) : undefined;
  };
  return {
    call,
    import: (records) => call('POST', '/office/import', records),
    job: (number) => call('GET', `/office/jobs/${encodeURIComponent(number)}`),
  };
}

export async function signInToApi(url, companyCode, username, password = PASSWORD) {
  const credentials = { companyCode, username, password };
  const { accessToken } = await apiWith(url, null).call('POST', '/auth/login', credentials);
  return apiWith(url, accessToken);
}
