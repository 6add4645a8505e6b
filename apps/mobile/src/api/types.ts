import type { components } from "./schema";

export type Schemas = components["schemas"];

export type Block = Schemas["Block"];
export type ErrorCode = Schemas["ErrorCode"];
export type SessionToken = Schemas["SessionToken"];
export type Share = Schemas["Share"];
export type ShareTargetStatus = Schemas["ShareTargetStatus"];
export type User = Schemas["User"];

/** How the app reaches its server. */
export type Transport = {
  /** `null` in a build without a server address. */
  apiUrl: string | null;
  fetch(request: Request): Promise<Response>;
  openSocket(url: string): Socket;
};

export type Socket = Pick<WebSocket, "onopen" | "onmessage" | "onclose" | "send" | "close">;
