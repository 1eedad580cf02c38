import { createContext, useContext, useEffect, type RefObject } from 'react';
import type { TextInput } from 'react-native';

/** The bit of `compareDocumentPosition` that is set when its argument comes later. */
const DOCUMENT_POSITION_FOLLOWING = 4;

/** Holds the text inputs of one scroll view. */
export const InputGroupContext = createContext<Set<TextInput> | null>(null);

function isBefore(first: TextInput, second: TextInput): boolean {
  // eslint-disable-next-line no-bitwise -- The DOM API returns a bit field.
  return (first.compareDocumentPosition(second) & DOCUMENT_POSITION_FOLLOWING) !== 0;
}

/** Compares positions in the tree, because a conditional field mounts after those below it. */
export function findNextInput(
  inputs: Iterable<TextInput>,
  current: TextInput,
): TextInput | undefined {
  return [...inputs]
    .filter(input => isBefore(current, input))
    .sort((first, second) => (isBefore(first, second) ? -1 : 1))[0];
}

/** Adds `inputRef` to its group. The returned function focuses the next input, or else blurs. */
export function useInputGroup(inputRef: RefObject<TextInput | null>): () => void {
  const inputs = useContext(InputGroupContext);

  useEffect(() => {
    const input = inputRef.current;
    if (!input) return undefined;
    inputs?.add(input);
    return () => {
      inputs?.delete(input);
    };
  }, [inputRef, inputs]);

  return () => {
    const input = inputRef.current;
    const nextInput = input && findNextInput(inputs ?? [], input);
    if (nextInput) nextInput.focus();
    else input?.blur();
  };
}
