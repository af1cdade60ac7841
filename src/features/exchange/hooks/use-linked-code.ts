import { parseCode } from "@kithline/domain/codes/codes";
import { useCallback, useEffect, useState } from "react";
import { useServices } from "core/services/use-services";

export interface LinkedCode {
  code: string | null;
  clearCode: () => void;
}

/** Holds the code of an incoming link until it is opened, which can be after sign-in. */
export function useLinkedCode(): LinkedCode {
  const services = useServices();
  const [code, setCode] = useState<string | null>(null);
  useEffect(
    () =>
      services.subscribeToLinks((url) => {
        const parsedCode = parseCode(url);
        if (parsedCode) setCode(parsedCode.code);
      }),
    [services],
  );
  const clearCode = useCallback(() => setCode(null), []);
  return { code, clearCode };
}
