import { isSetupComplete } from "../domain/semester/initialData";
import { useAppNavigation } from "./useAppNavigation";
import { useStoreValue } from "./useStore";

/** Returns the function that leaves the import: for Setup on a first run, and otherwise for Subjects. */
export function useFinishImport(): (setupParams: { hasDates: boolean }) => void {
  const navigation = useAppNavigation();
  const isFirstRun = useStoreValue((state) => !isSetupComplete(state.data));
  return (setupParams) => {
    if (isFirstRun) navigation.replace("Setup", setupParams);
    else navigation.popTo("Tabs", { screen: "Subjects" });
  };
}
