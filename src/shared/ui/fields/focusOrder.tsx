import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactNode,
  type RefObject,
} from 'react';
import type { TextInput } from 'react-native';

type InputRef = RefObject<TextInput | null>;

const InputsContext = createContext<InputRef[]>([]);

/** Groups the text fields of one screen or sheet, in the order in which they mount. */
export function FocusOrderProvider({ children }: { children: ReactNode }): ReactNode {
  const [inputs] = useState<InputRef[]>([]);
  return <InputsContext.Provider value={inputs}>{children}</InputsContext.Provider>;
}

/** Registers `input`, and returns a function that finds the field after it. */
export function useNextInput(input: InputRef): () => TextInput | null | undefined {
  const inputs = useContext(InputsContext);
  useEffect(() => {
    inputs.push(input);
    return () => {
      inputs.splice(inputs.indexOf(input), 1);
    };
  }, [input, inputs]);
  return () => inputs[inputs.indexOf(input) + 1]?.current;
}
