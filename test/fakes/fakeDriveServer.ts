import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

export function sendJson(response, status, body) {
  response.writeHead(status, { 'Content-Type': 'application/json; charset=UTF-8' }).end(JSON.stringify(body));
}

export function sendDriveError(response, status, reason) {
  sendJson(response, status, { error: { code: status, message: reason, errors: [{ reason }] } });
}

/** Like Drive, omits md5Checksum and size unless the `fields` parameter names them. */
function serializeFile({ id, name, content }, query) {
  const fields = query.get('fields') ?? '';
  return {
    id,
    name,
    ...(fields.includes('md5Checksum') && { md5Checksum: createHash('md5').update(content).digest('hex') }),
    ...(fields.includes('size') && { size: String(Buffer.byteLength(content)) }),
  };
}

/** Serves the app data folder's part of Drive REST v3 on a loopback port. */
export async function startFakeDriveServer() {
  const files = new Map();
  const uploads = [];
  const requests = [];
  const queuedHandlers = [];
  let createdFileCount = 0;

  function addFile(name, content) {
    createdFileCount += 1;
    const file = { id: `file-${createdFileCount}`, name, content };
    files.set(file.id, file);
    return file;
  }

  function listFiles({ query }, response) {
    if (query.get('spaces') !== 'appDataFolder') return sendDriveError(response, 403, 'insufficientScopes');
    sendJson(response, 200, { files: [...files.values()].map((file) => serializeFile(file, query)) });
  }

  function startUpload({ query, body, file }, response) {
    if (query.get('uploadType') !== 'resumable') return sendDriveError(response, 400, 'badRequest');
    const { name, parents } = JSON.parse(body.toString());
    if (file && parents) return sendDriveError(response, 403, 'fieldNotWritable');
    if (!file && !parents?.includes('appDataFolder'))
      return sendDriveError(response, 403, 'insufficientScopes');
    const location = `${baseUrl}/upload/drive/v3/files?upload_id=${uploads.length}`;
    uploads.push({ name, file, query });
    response.writeHead(200, { Location: location }).end();
  }

  function finishUpload({ query, body }, response) {
    const upload = uploads[Number(query.get('upload_id'))];
    const file = upload.file ? Object.assign(upload.file, { content: body }) : addFile(upload.name, body);
    sendJson(response, 200, serializeFile(file, upload.query));
  }

  function readFile({ query, file }, response) {
    if (query.get('alt') === 'media') response.end(file.content);
    else sendJson(response, 200, serializeFile(file, query));
  }

  function deleteFile({ file }, response) {
    files.delete(file.id);
    response.writeHead(204).end();
  }

  const routes = {
    'GET /drive/v3/files': listFiles,
    'GET /drive/v3/files/:id': readFile,
    'DELETE /drive/v3/files/:id': deleteFile,
    'POST /upload/drive/v3/files': startUpload,
    'PATCH /upload/drive/v3/files/:id': startUpload,
    'PUT /upload/drive/v3/files': finishUpload,
  };

  const server = createServer(async (request, response) => {
    const { pathname, searchParams: query } = new URL(request.url, baseUrl);
    const body = await buffer(request);
    requests.push({ query, authorization: request.headers.authorization });
    if (queuedHandlers.length > 0) return queuedHandlers.shift()(response);

    const [, fileId] = pathname.split('/files/');
    const file = files.get(fileId);
    const handleRoute = routes[`${request.method} ${fileId ? pathname.replace(fileId, ':id') : pathname}`];
    if (!handleRoute || (fileId && !file)) return sendDriveError(response, 404, 'notFound');
    handleRoute({ query, body, file }, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const baseUrl = `http://127.0.0.1:${server.address().port}`;

  return {
    baseUrl,
    files,
    requests,
    addFile,
    /** Passes the next request's response to `handleResponse` instead of its route. */
    interceptNextRequest(handleResponse) {
      queuedHandlers.push(handleResponse);
    },
    async stopServer() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
