import { useEffect, useState } from "react";
import { BackHandler, Platform } from "react-native";
import type { DecodeResult } from "../../domain/codes/frame";
import { useServices } from "../../hooks/contexts";

/** State for a screen's decoded code. It starts with the code that another screen passed on, if any. */
export function useDecodedCode<Value>(
  decode: (text: string) => DecodeResult<Value>,
): [Value | undefined, (value: Value | undefined) => void] {
  const { store } = useServices();
  const [value, setValue] = useState(() => decode(store.getState().pendingCode).value);
  useEffect(() => store.getState().setPendingCode(""), [store]);

  // Android's back button returns from the preview to the reader, as the header's arrow does.
  useEffect(() => {
    if (value === undefined || Platform.OS !== "android") return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      setValue(undefined);
      return true;
    });
    return () => subscription.remove();
  }, [value]);

  return [value, setValue];
}
