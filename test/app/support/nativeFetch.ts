import { type IncomingMessage, request as sendHttpRequest } from 'node:http';
import { text as readText } from 'node:stream/consumers';

interface NativeRequestInit {
  method: string;
  headers: [string, string][];
}

class NativeResponse {
  reply!: IncomingMessage;

  get status() {
    return this.reply.statusCode;
  }

  get _rawHeaders() {
    return Object.entries(this.reply.headers);
  }

  text() {
    return readText(this.reply);
  }

  addListener() {}
}

class NativeRequest {
  constructor(private readonly response: NativeResponse) {}

  async start(url: string, { method, headers }: NativeRequestInit, body: Uint8Array | null) {
    this.response.reply = await new Promise((resolve, reject) => {
      const options = { method, headers: Object.fromEntries(headers), agent: false };
      sendHttpRequest(url, options, resolve).on('error', reject).end(body);
    });
  }
}

/** The native half of expo/fetch, which is the global `fetch` on a phone, on Node's HTTP client. */
export const ExpoFetchModule = { NativeRequest, NativeResponse };
