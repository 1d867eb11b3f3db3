import type { ReactNode } from "react";
import { ProfileForm } from "../../components/ProfileForm";
import type { ScreenProps } from "../../types/routes";

/** Saving completes the setup, on which the navigator replaces this screen with the tabs. */
export default function Setup({ route }: ScreenProps<"Setup">): ReactNode {
  return (
    <ProfileForm
      title="Set up your semester"
      submitLabel="Continue"
      showsDates={!route.params?.hasDates}
    />
  );
}
