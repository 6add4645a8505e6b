import type { ErrorCode, Schemas, Share, ShareTargetStatus, User } from "@/api/types";
import { HOUR_MS } from "@/lib/dates/local-date";

export const VALID_CODE = "123456";
export const ALEX = {
  id: "alex",
  displayName: "Alex Rivera",
  email: "alex@example.com",
  phone: null,
};
export const MAYA = {
  id: "maya",
  displayName: "Maya Klein",
  email: "maya@example.com",
  phone: null,
};
export const JONAS = {
  id: "jonas",
  displayName: "Jonas Tan",
  email: "jonas@example.com",
  phone: null,
};

const PAGE_SIZE = 3;
const SOURCE_STATUSES: Record<ShareTargetStatus, Share["status"][]> = {
  accepted: ["pending", "done"],
  declined: ["pending", "accepted"],
  cancelled: ["pending", "accepted"],
  done: ["accepted"],
};

export type FakeSharingServer = {
  /** In the order of their last change. */
  shares: Map<string, Share>;
  /** Maps each valid token to its user. */
  sessions: Map<string, User>;
  requests: { route: string; userId: string | undefined; body: unknown }[];
  handleRequest(request: Request): Promise<Response>;
};

export function buildShare(fields: Partial<Share> = {}): Share {
  return {
    id: "share-1",
    fromUserId: ALEX.id,
    fromDisplayName: ALEX.displayName,
    toUserId: MAYA.id,
    toDisplayName: MAYA.displayName,
    title: "Book the venue",
    note: "",
    dueAt: null,
    hasTime: false,
    reminderOn: false,
    status: "pending",
    revision: 1,
    remindedAt: null,
    createdAt: "2027-01-08T12:00:00.000Z",
    updatedAt: "2027-01-08T12:00:00.000Z",
    ...fields,
  };
}

export function createErrorResponse(
  status: number,
  code: ErrorCode,
  message: string = code,
): Response {
  return Response.json({ code, message }, { status });
}

/** The sharing API in memory. The end-to-end tests run the same flows against the real server. */
export function createFakeSharingServer(): FakeSharingServer {
  const users: User[] = [ALEX, MAYA, JONAS];
  const sequenceByShareId = new Map<string, number>();
  let sequence = 0;
  const server: FakeSharingServer = {
    shares: new Map(),
    sessions: new Map(),
    requests: [],
    handleRequest,
  };

  async function handleRequest(request: Request): Promise<Response> {
    const { pathname, searchParams } = new URL(request.url);
    const body = JSON.parse((await request.text()) || "null");
    const token = request.headers.get("Authorization")?.replace("Bearer ", "") ?? "";
    const user = server.sessions.get(token);
    const route = `${request.method} ${pathname.replace(/^\/shares\/[^/]+/, "/shares/:id")}`;
    const share = server.shares.get(pathname.split("/")[2] ?? "");
    server.requests.push({ route, userId: user?.id, body });

    if (route === "POST /auth/request") return new Response(null, { status: 204 });
    if (route === "POST /auth/verify") return verifyCode(body);
    if (!user) return createErrorResponse(401, "not_authenticated");
    if (share && route === "PATCH /shares/:id") return updateShare(share, body);
    if (share && route === "POST /shares/:id/remind") return remindRecipient(share);
    switch (route) {
      case "POST /auth/refresh":
        return createSession(user);
      case "POST /auth/sign-out":
      case "DELETE /users/me":
        server.sessions.delete(token);
        return new Response(null, { status: 204 });
      case "PUT /users/me/push-token":
        return new Response(null, { status: 204 });
      case "POST /users/match":
        return matchUsers(body);
      case "GET /shares":
        return listShares(user, Number(searchParams.get("since")));
      case "POST /shares":
        return createShare(user, body);
      default:
        return createErrorResponse(404, "not_found");
    }
  }

  function verifyCode({ identifier, code }: Schemas["VerifyCodeRequest"]): Response {
    const user = users.find(({ email }) => email === identifier);
    if (user && code === VALID_CODE) return createSession(user);
    return createErrorResponse(400, "code_incorrect", "That code isn't right.");
  }

  function createSession(user: User): Response {
    const token = `token-${server.requests.length}`;
    server.sessions.set(token, user);
    return Response.json({ token, user });
  }

  function matchUsers({ identifiers }: Schemas["MatchUsersRequest"]): Response {
    const matchedUsers = users.filter(({ email }) => identifiers.includes(email ?? ""));
    return Response.json({
      matches: matchedUsers.map(({ id, email }) => ({ identifier: email, userId: id })),
    });
  }

  function listShares(user: User, since: number): Response {
    const changedShares = [...server.shares.values()]
      .filter((share) => [share.fromUserId, share.toUserId].includes(user.id))
      .filter((share) => (sequenceByShareId.get(share.id) ?? 0) > since);
    const shares = changedShares.slice(0, PAGE_SIZE);
    const cursor = String(sequenceByShareId.get(shares.at(-1)?.id ?? "") ?? since);
    return Response.json({ shares, cursor, hasMore: changedShares.length > shares.length });
  }

  function createShare(sender: User, body: Schemas["CreateShareRequest"]): Response {
    const existingShare = server.shares.get(body.id);
    if (existingShare) return Response.json(existingShare);
    if (body.toUserId === sender.id) {
      return createErrorResponse(400, "recipient_is_sender", "You can't send a task to yourself.");
    }
    return saveShare(
      buildShare({
        ...body,
        fromUserId: sender.id,
        fromDisplayName: sender.displayName,
        toDisplayName: users.find(({ id }) => id === body.toUserId)?.displayName ?? null,
        createdAt: new Date().toISOString(),
        revision: 0,
      }),
    );
  }

  function updateShare(share: Share, body: Schemas["UpdateShareRequest"]): Response {
    const updatedShare = { ...share, ...body };
    if (JSON.stringify(updatedShare) === JSON.stringify(share)) return Response.json(share);
    const allowedStatuses = body.status ? SOURCE_STATUSES[body.status] : ["pending", "accepted"];
    return allowedStatuses.includes(share.status)
      ? saveShare(updatedShare)
      : createErrorResponse(409, "wrong_state");
  }

  function remindRecipient(share: Share): Response {
    if (share.remindedAt && Date.now() < Date.parse(share.remindedAt) + HOUR_MS) {
      return createErrorResponse(409, "remind_too_soon");
    }
    return saveShare({ ...share, remindedAt: new Date().toISOString() });
  }

  function saveShare(share: Share): Response {
    const savedShare = {
      ...share,
      revision: share.revision + 1,
      updatedAt: new Date().toISOString(),
    };
    sequence += 1;
    sequenceByShareId.set(share.id, sequence);
    server.shares.delete(share.id);
    server.shares.set(share.id, savedShare);
    return Response.json(savedShare);
  }

  return server;
}
