import type { Device } from "../types/device";
import { clipboard } from "./clipboard";
import { clock } from "./clock";
import { files } from "./files";
import { haptics } from "./haptics";
import { photos } from "./photos";
import { reminders } from "./reminders";
import { scanner } from "./scanner";
import { screenReader } from "./screenReader";
import { sharing } from "./sharing";
import { storage } from "./storage";
import { systemUi } from "./systemUi";

export const phoneDevice: Device = {
  clipboard,
  clock,
  files,
  haptics,
  photos,
  reminders,
  scanner,
  screenReader,
  sharing,
  storage,
  systemUi,
};
