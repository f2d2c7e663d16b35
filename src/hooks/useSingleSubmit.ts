import type { UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';

interface SingleSubmit<Input, Result> {
  /** True from the first call of `submit`, until that call fails. */
  isSubmitted: boolean;
  submit(input: Input, onSuccess: (result: Result) => void): void;
}

/** For a form that leaves on success. `isPending` renders too late to stop a double press. */
export function useSingleSubmit<Input, Result>(
  mutation: UseMutationResult<Result, Error, Input>,
): SingleSubmit<Input, Result> {
  const hasStarted = useRef(false);
  return {
    isSubmitted: mutation.isPending || mutation.isSuccess,
    submit(input, onSuccess) {
      if (hasStarted.current) {
        return;
      }
      hasStarted.current = true;
      mutation.mutate(input, {
        onSuccess,
        onError: () => {
          hasStarted.current = false;
        },
      });
    },
  };
}
