// The only screens that use reanimated and gesture-handler, the two largest libraries.
// The bare imports make preloading this chunk initialise them.
import "react-native-gesture-handler";
import "react-native-reanimated";

export { CatchUp } from "../CatchUp";
export { Wrapped } from "../Wrapped";
