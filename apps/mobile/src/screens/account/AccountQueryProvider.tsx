import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { type ReactElement, type ReactNode, useState } from "react";

// A failure is shown at once, with a way to retry, instead of pausing until a connection returns.
const REQUEST_OPTIONS = { networkMode: "always", retry: false, gcTime: 0 } as const;

/** Gives each screen its own cache, so that no data outlives a sign-out. */
export function AccountQueryProvider({ children }: { children: ReactNode }): ReactElement {
  const [client] = useState(
    () =>
      new QueryClient({ defaultOptions: { queries: REQUEST_OPTIONS, mutations: REQUEST_OPTIONS } }),
  );
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
