import {
  focusManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from "@tanstack/react-query";
import { type ReactNode, useEffect, useState } from "react";
import { useServices } from "core/services/use-services";
import { isRefusal } from "shared/api/api-errors";

function createQueryClient(): QueryClient {
  return new QueryClient({
    // "always" lets a call fail while offline, so that its screen can say so instead of waiting.
    defaultOptions: {
      queries: {
        networkMode: "always",
        refetchOnReconnect: true,
        retry: (failureCount, error) => failureCount < 1 && !isRefusal(error),
        retryDelay: 500,
      },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}

export function QueryProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [client] = useState(createQueryClient);

  useEffect(() => {
    onlineManager.setEventListener((setOnline) => services.subscribeToConnectivity(setOnline));
    focusManager.setEventListener((notifyFocus) => services.subscribeToForeground(notifyFocus));
    return () => client.clear();
  }, [client, services]);

  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
