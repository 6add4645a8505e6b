// Screens reach the server's types through this domain.
export type { Block, Share, User } from "@/api/types";
