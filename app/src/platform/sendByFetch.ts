import { joinBytes } from '@field-service/sync';
import axios, { type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import { fetch } from 'expo/fetch';

/**
 * Read as a stream: that shows a slow reply to be moving, and decodes it in slices. On Android,
 * `text()` and `arrayBuffer()` also never settle when the link is cut.
 */
async function readBody(
  body: ReadableStream<Uint8Array> | null,
  { responseType, onDownloadProgress }: InternalAxiosRequestConfig,
): Promise<string | ArrayBuffer> {
  const wantsBytes = responseType === 'arraybuffer';
  const reader = body?.getReader();
  const decoder = new TextDecoder();
  const chunks: Uint8Array[] = [];
  let text = '';
  let loaded = 0;
  for (let next = await reader?.read(); next?.value; next = await reader?.read()) {
    const chunk = next.value;
    if (wantsBytes) chunks.push(chunk);
    else text += decoder.decode(chunk, { stream: true });
    loaded += chunk.length;
    onDownloadProgress?.({ loaded, bytes: chunk.length, lengthComputable: false });
  }
  return wantsBytes ? joinBytes(chunks).buffer : text + decoder.decode();
}

/** axios's own fetch adapter needs a `Response` that can stream, which React Native's cannot. */
export const sendByFetch: AxiosAdapter = async (config) => {
  const { status, statusText, headers, body } = await fetch(axios.getUri(config), {
    method: config.method?.toUpperCase(),
    headers: config.headers.toJSON(true) as Record<string, string>,
    body: config.data as ArrayBuffer | undefined,
    signal: config.signal as AbortSignal | undefined,
  });
  const data = await readBody(body, config);
  return { status, statusText, headers: Object.fromEntries(headers), data, config };
};
