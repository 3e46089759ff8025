import { router, type Href } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { navigateBack } from './navigateBack';

interface ModalRequest<Input, Output> {
  input: Input;
  resolve(output: Output | undefined): void;
}

interface ModalSession<Input, Output> {
  /** `undefined` when a deep link, not `openModal`, led to the route. */
  input: Input | undefined;
  closeModal(output?: Output): void;
}

interface ModalRoute<Input, Output> {
  /** Opens the route and resolves once it has closed, with `undefined` if it was dismissed. */
  openModal(input: Input): Promise<Output | undefined>;
  /** Connects the route's screen to the pending `openModal` call. */
  useSession(): ModalSession<Input, Output>;
}

/** Wraps the route at `href` as an asynchronous function call. */
export function createModalRoute<Input, Output = never>(href: Href): ModalRoute<Input, Output> {
  let pendingRequest: ModalRequest<Input, Output> | undefined;

  function openModal(input: Input): Promise<Output | undefined> {
    return new Promise((resolve) => {
      // A double tap opens one screen, whose output goes to the later call.
      pendingRequest?.resolve(undefined);
      pendingRequest = { input, resolve };
      router.navigate(href);
    });
  }

  function settleRequest(output: Output | undefined): void {
    pendingRequest?.resolve(output);
    pendingRequest = undefined;
  }

  function useSession(): ModalSession<Input, Output> {
    const [input] = useState(() => pendingRequest?.input);
    const outputRef = useRef<Output>(undefined);

    useEffect(() => () => settleRequest(outputRef.current), []);

    function closeModal(output?: Output): void {
      outputRef.current = output;
      navigateBack();
    }

    return { input, closeModal };
  }

  return { openModal, useSession };
}
