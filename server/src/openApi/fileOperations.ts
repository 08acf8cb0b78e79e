import { MAX_LABEL_CHARS, TUS } from '@field-service/domain';
import { headers, requestHeader, type Operation } from './operation';

const BYTES = { type: 'string', format: 'binary' };
const JPEG = { 'image/jpeg': { schema: BYTES } };

const jpegForm = (textFields: object = {}) => ({
  required: true,
  content: {
    'multipart/form-data': {
      schema: { type: 'object', required: ['file'], properties: { file: BYTES, ...textFields } },
      encoding: { file: { contentType: 'image/jpeg' } },
    },
  },
});

const PIECE = { [TUS.pieceType]: { schema: BYTES } };
const offset = (required: boolean) =>
  requestHeader('Upload-Offset', required, { pattern: '^\\d+$' });
const STANDING = {
  description: 'How much has arrived',
  headers: headers('Tus-Resumable', 'Upload-Offset', 'Upload-Length'),
};
const DONE = { description: 'Done', headers: headers('Tus-Resumable') };
const NOT_A_PIECE = { description: `The body is not ${TUS.pieceType}` };

function tus({ parameters = [], responses, ...rest }: Operation): Operation {
  return {
    ...rest,
    parameters: [requestHeader('Tus-Resumable', true, { const: TUS.version }), ...parameters],
    responses: {
      ...responses,
      412: { description: 'Another version of tus', headers: headers('Tus-Version') },
    },
  };
}

/** The routes that move images, whose bodies and headers no JSON schema describes. */
export const FILE_OPERATIONS: Record<string, Partial<Operation>> = {
  'post /attachments/{id}': { requestBody: jpegForm() },
  'post /office/jobs/{number}/attachments': {
    requestBody: jpegForm({ caption: { type: 'string', maxLength: MAX_LABEL_CHARS } }),
  },
  'get /attachments/{remoteKey}': {
    parameters: [requestHeader('Range', false), requestHeader('If-Range', false)],
    responses: {
      200: { description: 'The whole image', headers: headers('ETag'), content: JPEG },
      206: {
        description: 'The range that was asked for',
        headers: headers('ETag', 'Content-Range'),
        content: JPEG,
      },
      416: { description: 'The range lies outside the file', headers: headers('Content-Range') },
    },
  },
  'options /attachments/{id}/upload': {
    responses: {
      204: {
        description: 'Done',
        headers: headers('Tus-Version', 'Tus-Extension', 'Tus-Max-Size'),
      },
    },
  },
  'head /attachments/{id}/upload': tus({ responses: { 204: STANDING } }),
  'get /attachments/{id}/upload': tus({ responses: { 204: STANDING } }),
  'delete /attachments/{id}/upload': tus({ responses: { 204: DONE } }),
  'patch /attachments/{id}/upload': tus({
    parameters: [offset(true)],
    requestBody: { required: true, content: PIECE },
    responses: { 204: STANDING, 415: NOT_A_PIECE },
  }),
  'post /attachments/{id}/upload': tus({
    parameters: [
      requestHeader('X-HTTP-Method-Override', true, { enum: ['HEAD', 'PATCH', 'DELETE'] }),
      offset(false),
    ],
    requestBody: { required: false, content: PIECE },
    responses: { 204: DONE, 415: NOT_A_PIECE },
  }),
};
