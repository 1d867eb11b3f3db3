import type { ReactNode } from "react";
import { ProfileForm } from "../../components/ProfileForm";
import type { ScreenProps } from "../../types/routes";

export function Profile({ navigation }: ScreenProps<"Profile">): ReactNode {
  return (
    <ProfileForm
      title="Profile and semester"
      submitLabel="Save"
      showsDates
      onSaved={navigation.goBack}
    />
  );
}
