import { createContext, useContext } from "react";
import { PALETTES, type Palette } from "../constants/palettes";
import type { AppStore } from "../state/store";
import type { Device } from "../types/device";

export interface AppServices {
  store: AppStore;
  device: Device;
}

export const ServicesContext = createContext<AppServices | null>(null);

/** A subtree can override it, as an exported image does to look the same in both themes. */
export const PaletteContext = createContext<Palette>(PALETTES.dark);

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (!services) throw new Error("useServices() was called outside a ServicesContext provider");
  return services;
}

export function useDevice(): Device {
  return useServices().device;
}
