import { useMutation } from "@tanstack/react-query";
import { getErrorMessage } from "shared/api/api-errors";

interface AsyncAction<Argument> {
  run: (argument: Argument) => void;
  hasStarted: boolean;
  isPending: boolean;
  errorMessage: string | undefined;
}

/** Tracks what a button starts. Show `errorMessage`, or pass `showErrorToast` as `onError`. */
export function useAsyncAction<Argument = void>(
  action: (argument: Argument) => Promise<unknown>,
  onError?: (error: unknown) => void,
): AsyncAction<Argument> {
  const { mutate, isIdle, isPending, error } = useMutation({ mutationFn: action, onError });
  return {
    run: mutate,
    hasStarted: !isIdle,
    isPending,
    errorMessage: error ? getErrorMessage(error) : undefined,
  };
}
