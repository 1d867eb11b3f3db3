// Installs the runtime for `import()`, which inline requires would otherwise postpone.
import "expo";
import { Platform } from "react-native";

// `require` keeps each branch out of the other platform's bundle.
/* eslint-disable @typescript-eslint/no-require-imports */
if (Platform.OS === "web") require("./browserEntry");
else require("../index");
