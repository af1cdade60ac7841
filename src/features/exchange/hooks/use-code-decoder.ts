import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useServices } from "core/services/use-services";

/** Loads the QR decoder once. After a failure, the next component that mounts tries again. */
export function useCodeDecoder(isEnabled = true): UseQueryResult<boolean> {
  const services = useServices();
  return useQuery({
    queryKey: ["codeDecoder"],
    queryFn: () => services.prepareCodeDecoder().then(() => true),
    staleTime: Infinity,
    enabled: isEnabled,
  });
}
