import type { ReactNode } from "react";
import { CodeReader } from "../../components/CodeReader";
import { useDecodedCode } from "../../components/CodeReader/useDecodedCode";
import { decodeBackup } from "../../domain/codes/backupCode";
import { RestorePreview } from "./components/RestorePreview";

export function Restore(): ReactNode {
  const [backup, setBackup] = useDecodedCode(decodeBackup);
  if (backup) return <RestorePreview backup={backup} onBack={() => setBackup(undefined)} />;
  return (
    <CodeReader
      title="Restore backup"
      instructions="Use the QR, file or code from Back up. You confirm before anything is replaced."
      kind="backup"
      decode={decodeBackup}
      onDecoded={setBackup}
    />
  );
}
