import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { RESEND_DELAY_MS } from "@/lib/sharing/account/sign-in-code";
import { useRuntime } from "@/runtime/runtime-context";

export type SentCode = { identifier: string; resendAtMs: number };

/** Requests a code for an identifier. If `sentCode` has only just gone to it, that one is reused. */
export function useCodeRequest(
  sentCode: SentCode | null,
): UseMutationResult<SentCode, Error, string> {
  const { account } = useRuntime().sharing;
  return useMutation({
    async mutationFn(identifier) {
      if (sentCode?.identifier === identifier && Date.now() < sentCode.resendAtMs) return sentCode;
      await account.requestCode(identifier);
      return { identifier, resendAtMs: Date.now() + RESEND_DELAY_MS };
    },
  });
}
