import type { Device } from "../../types/device";
import type { AppStore, StoreState } from "../store";

/** What each topic's action factory is given. */
export interface ActionContext extends Pick<StoreState, "commit" | "showNotice"> {
  getState: () => StoreState;
  device: Device;
}

export function createActionContext(store: AppStore, device: Device): ActionContext {
  const { commit, showNotice } = store.getState();
  return { commit, showNotice, getState: store.getState, device };
}
