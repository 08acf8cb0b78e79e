import { MARK_SEPARATOR, TUS, uploadReply } from '@field-service/domain';
import { strToU8 } from 'fflate';
import { joinBytes } from '../joinBytes';
import type { Request } from './http';
import { expectJson, failureOf, type Reply } from './replies';

/** How many of a file's bytes the server holds. */
export interface Standing {
  offset: number;
  mark: string;
}

/** The server, or a proxy before it, takes files only whole. */
export class NoResumableUploads extends Error {
  override readonly name = 'NoResumableUploads';
}

const NO_SUCH_ROUTE = [404, 405];
/** A 409 refuses a piece for its offset, and still says where the upload stands. */
const TELLS_STANDING = [204, 409];

const pathOf = (name: string) => `/attachments/${encodeURIComponent(name)}`;
const queryOf = (marks: readonly string[]) => ({ mark: marks.join(MARK_SEPARATOR) || undefined });

/** Framed here because React Native's FormData takes only paths, and browsers' only blobs. */
function jpegForm(bytes: Uint8Array, boundary: string): Pick<Request, 'body' | 'headers'> {
  const head =
    `--${boundary}\r\nContent-Disposition: form-data; name="file"; filename="file.jpg"\r\n` +
    'Content-Type: image/jpeg\r\n\r\n';
  return {
    body: joinBytes([strToU8(head), bytes, strToU8(`\r\n--${boundary}--\r\n`)]),
    headers: { 'Content-Type': `multipart/form-data; boundary=${boundary}` },
  };
}

/** The calls that move images: tus 1.0 on the way up, and HTTP ranges on the way down. */
export class FileApi {
  constructor(private readonly send: (request: Request) => Promise<Reply>) {}

  /** The protocol's HEAD, sent as a GET so that a refusal can say why. */
  askStanding(id: string, marks: readonly string[]): Promise<Standing> {
    return this.tus(id, marks, { method: 'GET' });
  }

  sendPiece(id: string, offset: number, body: Uint8Array, marks: readonly string[]) {
    const headers = { 'Content-Type': TUS.pieceType, [TUS.offsetHeader]: String(offset) };
    return this.tus(id, marks, { method: 'PATCH', headers, body });
  }

  async sendWhole(id: string, bytes: Uint8Array, marks: readonly string[]): Promise<Standing> {
    const reply = await this.send({
      method: 'POST',
      path: pathOf(id),
      query: queryOf(marks),
      // The id is random and was made apart from the image, so the image cannot hold it.
      ...jpegForm(bytes, `part-${id}`),
      patient: true,
    });
    return { offset: bytes.length, mark: expectJson(reply, uploadReply).mark };
  }

  /** A server may answer a range with the whole file, and `start` is then 0. */
  async fetchPiece(remoteKey: string, start: number, length: number) {
    const reply = await this.send({
      method: 'GET',
      path: pathOf(remoteKey),
      headers: { Range: `bytes=${start}-${start + length - 1}` },
      wantsBytes: true,
      patient: true,
    });
    const { status, headers, body: bytes } = reply;
    const isImage = headers['content-type'] === 'image/jpeg' && typeof bytes !== 'string';
    if (!isImage || (status !== 200 && status !== 206)) throw failureOf(reply);
    if (status === 200) return { start: 0, bytes, isLast: true };
    const size = Number(headers['content-range']?.split('/')[1]);
    return { start, bytes, isLast: bytes.length === 0 || start + bytes.length >= size };
  }

  private async tus(id: string, marks: readonly string[], request: Omit<Request, 'path'>) {
    const reply = await this.send({
      ...request,
      path: `${pathOf(id)}/upload`,
      query: queryOf(marks),
      headers: { ...request.headers, [TUS.versionHeader]: TUS.version },
    });
    const { status, headers } = reply;
    if (NO_SUCH_ROUTE.includes(status) && !headers[TUS.versionHeader])
      throw new NoResumableUploads();
    const offset = Number(headers[TUS.offsetHeader]);
    const mark = headers[TUS.markHeader];
    if (!TELLS_STANDING.includes(status) || !mark || !Number.isSafeInteger(offset)) {
      throw failureOf(reply);
    }
    return { offset, mark };
  }
}
