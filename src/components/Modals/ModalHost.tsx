import { useEffect, useLayoutEffect, type ReactNode } from "react";
import { Keyboard, Modal, Platform } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

let openModalCount = 0;

export function isModalOpen(): boolean {
  return openModalCount > 0;
}

interface ModalHostProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Draws its children over the whole app. */
export function ModalHost({ title, onClose, children }: ModalHostProps): ReactNode {
  useEffect(() => {
    openModalCount += 1;
    return () => {
      openModalCount -= 1;
    };
  }, []);

  if (Platform.OS === "ios") return <WindowOverlay>{children}</WindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

/** On iOS a `Modal` is a view controller, and two that close in one commit can leave one on screen. */
function WindowOverlay({ children }: { children: ReactNode }): ReactNode {
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return <FullWindowOverlay>{children}</FullWindowOverlay>;
}
