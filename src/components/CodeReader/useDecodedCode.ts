import { useEffect, useState } from "react";
import type { DecodeResult } from "../../domain/codes/frame";
import { useServices } from "../../hooks/contexts";

/** State for a screen's decoded code. It starts with the code that another screen passed on, if any. */
export function useDecodedCode<Value>(
  decode: (text: string) => DecodeResult<Value>,
): [Value | undefined, (value: Value | undefined) => void] {
  const { store } = useServices();
  const [value, setValue] = useState(() => decode(store.getState().pendingCode).value);
  useEffect(() => store.getState().setPendingCode(""), [store]);
  return [value, setValue];
}
