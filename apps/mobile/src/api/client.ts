import createClient from "openapi-fetch";
import type { z } from "zod";

import { ApiError, MissingApiUrlError, NetworkError } from "./errors";
import { parseBody, performCall, type HttpCall, type HttpResult } from "./request";
import { shareSchema, userSchema } from "./resource-schemas";
import {
  accountDataSchema,
  blockListSchema,
  dataExportSchema,
  sessionTokenSchema,
  sharePageSchema,
  userMatchListSchema,
} from "./response-schemas";
import type { paths } from "./schema";
import type { Schemas, SessionToken, Share, Transport, User } from "./types";

export type Credentials = {
  token: string;
  /** Called when the server answers 401, before the request rejects. */
  onRejected(): void;
};

/** Every method rejects with `ApiError`, `NetworkError` or `MissingApiUrlError`. */
export type ApiClient = {
  requestSignInCode(identifier: string): Promise<void>;
  verifySignInCode(identifier: string, code: string): Promise<SessionToken>;
  refreshSession(): Promise<SessionToken>;
  signOut(): Promise<void>;
  signOutOtherSessions(): Promise<void>;
  setDisplayName(displayName: string): Promise<User>;
  deleteAccount(): Promise<void>;
  setPushToken(body: Schemas["PushTokenRequest"]): Promise<void>;
  listBlocks(): Promise<Schemas["BlockList"]>;
  blockUser(userId: string): Promise<void>;
  unblockUser(userId: string): Promise<void>;
  requestDataExport(): Promise<Schemas["DataExport"]>;
  getDataExport(exportId: string): Promise<Schemas["DataExport"]>;
  downloadDataExport(exportId: string): Promise<object>;
  matchUsers(identifiers: string[]): Promise<Schemas["UserMatchList"]>;
  listShares(since: string | undefined): Promise<Schemas["SharePage"]>;
  createShare(body: Schemas["CreateShareRequest"]): Promise<Share>;
  updateShare(shareId: string, body: Schemas["UpdateShareRequest"]): Promise<Share>;
  remindRecipient(shareId: string): Promise<Share>;
};

export function createApiClient(transport: Transport, credentials?: Credentials): ApiClient {
  const { GET, POST, PUT, PATCH, DELETE } = createClient<paths>({
    baseUrl: transport.apiUrl ?? undefined,
    fetch: (request) => transport.fetch(request),
    headers: credentials && { Authorization: `Bearer ${credentials.token}` },
  });

  async function sendRequest(call: HttpCall): Promise<HttpResult> {
    if (transport.apiUrl === null) throw new MissingApiUrlError("transport.apiUrl is null.");
    try {
      return await performCall(call);
    } catch (error) {
      if (error instanceof ApiError && error.status === 401) credentials?.onRejected();
      throw error;
    }
  }

  async function requestJson<Body>(schema: z.ZodType<Body>, call: HttpCall): Promise<Body> {
    const { data } = await sendRequest(call);
    return parseBody(schema, data);
  }

  async function requestNoContent(call: HttpCall): Promise<void> {
    const { status } = (await sendRequest(call)).response;
    if (status !== 204) throw new NetworkError(`Expected status 204, received ${status}.`);
  }

  return {
    requestSignInCode: (identifier) =>
      requestNoContent((signal) => POST("/auth/request", { signal, body: { identifier } })),
    verifySignInCode: (identifier, code) =>
      requestJson(sessionTokenSchema, (signal) =>
        POST("/auth/verify", { signal, body: { identifier, code } }),
      ),
    refreshSession: () =>
      requestJson(sessionTokenSchema, (signal) => POST("/auth/refresh", { signal })),
    signOut: () => requestNoContent((signal) => POST("/auth/sign-out", { signal })),
    signOutOtherSessions: () =>
      requestNoContent((signal) => DELETE("/users/me/other-sessions", { signal })),

    setDisplayName: (displayName) =>
      requestJson(userSchema, (signal) => PATCH("/users/me", { signal, body: { displayName } })),
    deleteAccount: () => requestNoContent((signal) => DELETE("/users/me", { signal })),
    setPushToken: (body) =>
      requestNoContent((signal) => PUT("/users/me/push-token", { signal, body })),

    listBlocks: () => requestJson(blockListSchema, (signal) => GET("/users/me/blocks", { signal })),
    blockUser: (userId) =>
      requestNoContent((signal) =>
        PUT("/users/me/blocks/{userId}", { signal, params: { path: { userId } } }),
      ),
    unblockUser: (userId) =>
      requestNoContent((signal) =>
        DELETE("/users/me/blocks/{userId}", { signal, params: { path: { userId } } }),
      ),

    requestDataExport: () =>
      requestJson(dataExportSchema, (signal) => POST("/users/me/exports", { signal })),
    getDataExport: (exportId) =>
      requestJson(dataExportSchema, (signal) =>
        GET("/users/me/exports/{exportId}", { signal, params: { path: { exportId } } }),
      ),
    downloadDataExport: (exportId) =>
      requestJson(accountDataSchema, (signal) =>
        GET("/users/me/exports/{exportId}/file", { signal, params: { path: { exportId } } }),
      ),

    matchUsers: (identifiers) =>
      requestJson(userMatchListSchema, (signal) =>
        POST("/users/match", { signal, body: { identifiers } }),
      ),
    listShares: (since) =>
      requestJson(sharePageSchema, (signal) =>
        GET("/shares", { signal, params: { query: { since } } }),
      ),
    createShare: (body) => requestJson(shareSchema, (signal) => POST("/shares", { signal, body })),
    updateShare: (shareId, body) =>
      requestJson(shareSchema, (signal) =>
        PATCH("/shares/{shareId}", { signal, params: { path: { shareId } }, body }),
      ),
    remindRecipient: (shareId) =>
      requestJson(shareSchema, (signal) =>
        POST("/shares/{shareId}/remind", { signal, params: { path: { shareId } } }),
      ),
  };
}
