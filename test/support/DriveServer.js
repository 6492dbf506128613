import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';

import { registerCleanup } from './cleanup';

const FILE_ID_LENGTH = 52;
const MAX_MULTIPART_BYTES = 5 * 1024 * 1024;

const ROUTES = [
  ['getAbout', 'GET', /^\/drive\/v3\/about$/],
  ['list', 'GET', /^\/drive\/v3\/files$/],
  ['create', 'POST', /^\/upload\/drive\/v3\/files$/],
  ['get', 'GET', /^\/drive\/v3\/files\/([\w-]+)$/],
  ['delete', 'DELETE', /^\/drive\/v3\/files\/([\w-]+)$/],
];

function createJsonResponse(body, status = 200) {
  return {
    status,
    headers: { 'Content-Type': 'application/json; charset=UTF-8' },
    body: JSON.stringify(body),
  };
}

/** The error body of the Drive v3 API. */
export function createErrorResponse(status, reason, headers = {}) {
  const error = { code: status, message: reason, errors: [{ domain: 'global', reason, message: reason }] };
  const response = createJsonResponse({ error }, status);
  return { ...response, headers: { ...response.headers, ...headers } };
}

function parseMultipartBody({ headers, body }) {
  const [, boundary] = /^multipart\/related; boundary=(.+)$/.exec(headers['content-type']);
  const parts = `\r\n${body}`.split(`\r\n--${boundary}`).slice(1, -1);
  return parts.map((part) => part.slice(part.indexOf('\r\n\r\n') + 4));
}

/** The `appDataFolder` of one account, served on a loopback port as the Drive v3 reference describes it. */
class DriveServer {
  accountId = 'account1';
  /** Oldest first. Names are not unique. */
  files = [];
  validAccessTokens = new Set();
  /** The route name of every request, in order of arrival. */
  requestNames = [];
  /** Drive may return fewer files than `pageSize`. */
  maxPageSize = 1000;
  isFull = false;
  isUnreachable = false;

  #createdFileCount = 0;
  #interceptors = [];
  #server = createServer((request, response) => this.#handleRequest(request, response));

  async start() {
    await new Promise((resolve) => this.#server.listen(0, '127.0.0.1', resolve));
    this.baseUrl = `http://127.0.0.1:${this.#server.address().port}`;
  }

  async stop() {
    this.#server.closeAllConnections();
    await new Promise((resolve) => this.#server.close(resolve));
  }

  /**
   * Passes the next request of `routeName` to `intercept(respond)`. `respond()` performs the request and
   * returns its response. `intercept` returns the response to send, or null to drop the connection.
   */
  interceptNext(routeName, intercept) {
    this.#interceptors.push({ routeName, intercept });
  }

  addFile(name, content) {
    const sequenceNumber = ++this.#createdFileCount;
    const file = { id: String(sequenceNumber).padStart(FILE_ID_LENGTH, 'f'), name, content, sequenceNumber };
    this.files.push(file);
    return file;
  }

  listBatchFiles() {
    return this.files.filter((file) => file.name === 'batch.json');
  }

  /** "Delete hidden app data" in the Drive settings. */
  eraseAppData() {
    this.files = [];
  }

  async #handleRequest(request, response) {
    const { pathname, searchParams } = new URL(request.url, this.baseUrl);
    const [routeName, , pattern] = ROUTES.find(
      ([, method, path]) => method === request.method && path.test(pathname),
    );
    const context = {
      fileId: pattern.exec(pathname)[1],
      query: Object.fromEntries(searchParams),
      headers: request.headers,
      body: await readText(request),
    };
    this.requestNames.push(routeName);

    const respond = () => (this.isUnreachable ? null : this.#respond(routeName, context));
    const index = this.#interceptors.findIndex((interceptor) => interceptor.routeName === routeName);
    const result = index === -1 ? respond() : await this.#interceptors.splice(index, 1)[0].intercept(respond);
    if (result === null) {
      response.destroy();
    } else {
      response.writeHead(result.status, result.headers).end(result.body);
    }
  }

  #respond(routeName, context) {
    if (!this.validAccessTokens.has(context.headers.authorization?.replace('Bearer ', ''))) {
      return createErrorResponse(401, 'authError');
    }
    switch (routeName) {
      case 'getAbout':
        return context.query.fields
          ? createJsonResponse({ user: { permissionId: this.accountId } })
          : createErrorResponse(400, 'required');
      case 'list':
        return this.#listFiles(context);
      case 'create':
        return this.#createFile(context);
      case 'get':
        return this.#getFile(context);
      case 'delete':
        return this.#deleteFile(context);
    }
  }

  #listFiles({ query }) {
    if (query.spaces !== 'appDataFolder') {
      return createErrorResponse(403, 'insufficientScopes');
    }
    const remainingFiles = this.files.filter((file) => file.sequenceNumber > Number(query.pageToken ?? 0));
    const files = remainingFiles.slice(0, Math.min(Number(query.pageSize ?? 100), this.maxPageSize));
    const hasNextPage = files.length < remainingFiles.length && query.fields.includes('nextPageToken');
    return createJsonResponse({
      nextPageToken: hasNextPage ? String(files.at(-1).sequenceNumber) : undefined,
      files: files.map(({ id, name, content }) => ({
        id,
        name,
        size: query.fields.includes('size') ? String(Buffer.byteLength(content)) : undefined,
      })),
    });
  }

  #createFile(context) {
    const [metadata, content] = parseMultipartBody(context);
    const { name, parents } = JSON.parse(metadata);
    if (context.query.uploadType !== 'multipart' || Buffer.byteLength(content) > MAX_MULTIPART_BYTES) {
      return createErrorResponse(400, 'badRequest');
    }
    if (parents?.[0] !== 'appDataFolder') {
      return createErrorResponse(403, 'insufficientScopes');
    }
    if (this.isFull) {
      return createErrorResponse(403, 'storageQuotaExceeded');
    }
    return createJsonResponse({ id: this.addFile(name, content).id });
  }

  #getFile({ fileId, query }) {
    const file = this.files.find(({ id }) => id === fileId);
    if (!file) {
      return createErrorResponse(404, 'notFound');
    }
    return query.alt === 'media' ? { status: 200, body: file.content } : createJsonResponse({ id: file.id });
  }

  #deleteFile({ fileId }) {
    if (!this.files.some(({ id }) => id === fileId)) {
      return createErrorResponse(404, 'notFound');
    }
    this.files = this.files.filter(({ id }) => id !== fileId);
    return { status: 204 };
  }
}

/** Starts a server that stops after the current test. */
export async function startDriveServer() {
  const server = new DriveServer();
  await server.start();
  registerCleanup(() => server.stop());
  return server;
}
