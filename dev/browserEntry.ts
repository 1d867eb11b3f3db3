import { registerRootComponent } from "expo";
import { createElement } from "react";
import { App } from "../App";
import { browserDevice } from "./browserDevice";

const PANEL_MEDIA_QUERY = "(min-width: 800px)";

async function loadRequestedSample(): Promise<void> {
  const sampleName = new URLSearchParams(location.search).get("sample");
  if (sampleName === null) return;
  const { storeSample } = await import("./samples/storeSample");
  await storeSample(sampleName, browserDevice);
  // Without the parameter, a reload keeps what was changed since.
  history.replaceState(null, "", location.pathname);
}

async function mountPanel(): Promise<void> {
  const { renderDevPanel } = await import("./panel/DevPanel");
  renderDevPanel();
}

void loadRequestedSample().finally(() => {
  registerRootComponent(() => createElement(App, { device: browserDevice }));
});

const wideWindow = matchMedia(PANEL_MEDIA_QUERY);
if (wideWindow.matches) void mountPanel();
else wideWindow.addEventListener("change", mountPanel, { once: true });
