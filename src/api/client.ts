import axios from 'axios';

import type { ApiTransport } from '../services';
import { convertToApiError } from './errors';
import { type SerializedRequest, serializeRequest } from './serializeRequest';
import type { ApiRequest, Schema } from './types';

const DEFAULT_TIMEOUT_MS = 15_000;

export type SessionTokens = Schema<'TokenPair'>;

export interface ApiClientOptions {
  transport: ApiTransport;
  getLanguage(): string;
  /** Stores rotated tokens. The client waits for it before it uses them. */
  onTokensRefreshed(tokens: SessionTokens): Promise<void>;
  onSessionRevoked(): void;
  onServerTime(serverTimeMs: number): void;
}

/** Sends authenticated requests. Every failure is thrown as an `ApiError`. */
export class ApiClient {
  private readonly options: ApiClientOptions;
  private tokens: SessionTokens | null = null;
  private pendingRefresh: Promise<void> | null = null;
  private sessionAbort = new AbortController();

  constructor(options: ApiClientOptions) {
    this.options = options;
  }

  getAccessToken(): string | undefined {
    return this.tokens?.accessToken;
  }

  openSession(tokens: SessionTokens): void {
    this.tokens = tokens;
  }

  /** Forgets the tokens and aborts every request, so that no late response reaches the next user. */
  closeSession(): void {
    this.tokens = null;
    this.sessionAbort.abort();
    this.sessionAbort = new AbortController();
  }

  /**
   * Sends `request`, with `confirmation` as its X-Confirmation header. It is
   * repeated only after a 401, which the server returns before it executes anything.
   */
  async send<Data = void>(
    request: ApiRequest,
    confirmation?: string
  ): Promise<Data> {
    const serialized = serializeRequest(request);
    const sentTokens = this.tokens;
    try {
      return await this.execute<Data>(serialized, confirmation);
    } catch (cause) {
      const error = convertToApiError(cause);
      if (error.code !== 'unauthorized' || !sentTokens) {
        throw error;
      }
      // Other tokens mean that a concurrent request has already refreshed them.
      if (this.tokens === sentTokens) {
        await this.refreshOnce(sentTokens);
      }
      return this.execute<Data>(serialized, confirmation);
    }
  }

  private refreshOnce(tokens: SessionTokens): Promise<void> {
    this.pendingRefresh ??= this.refresh(tokens).finally(() => {
      this.pendingRefresh = null;
    });
    return this.pendingRefresh;
  }

  private async refresh({ refreshToken }: SessionTokens): Promise<void> {
    const { signal } = this.sessionAbort;
    try {
      const tokens = await this.execute<SessionTokens>(
        serializeRequest({
          method: 'POST',
          path: '/tokens/refresh',
          body: { refreshToken },
        })
      );
      await this.options.onTokensRefreshed(tokens);
      if (!signal.aborted) {
        this.tokens = tokens;
      }
    } catch (cause) {
      const error = convertToApiError(cause);
      // Only a refusal ends the session. After a timeout or a 5xx the token is still valid.
      if (error.status === 401) {
        this.options.onSessionRevoked();
      }
      throw error;
    }
  }

  private async execute<Data>(
    request: SerializedRequest,
    confirmation?: string
  ): Promise<Data> {
    const { transport, getLanguage, onServerTime } = this.options;
    try {
      const response = await axios.request<Data>({
        adapter: transport.httpAdapter,
        baseURL: transport.baseUrl,
        method: request.method,
        url: request.url,
        data: request.body,
        responseType: request.responseType,
        timeout: request.timeoutMs ?? DEFAULT_TIMEOUT_MS,
        signal: this.sessionAbort.signal,
        headers: {
          'Accept-Language': getLanguage(),
          'Authorization': this.tokens && `Bearer ${this.tokens.accessToken}`,
          'Content-Type': request.contentType,
          'X-Confirmation': confirmation,
        },
      });
      const serverTime = response.headers['x-server-time'];
      if (typeof serverTime === 'string') {
        onServerTime(Date.parse(serverTime));
      }
      return response.data;
    } catch (cause) {
      throw convertToApiError(cause);
    }
  }
}
