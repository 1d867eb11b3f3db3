import type { ReactNode } from "react";
import { Image } from "react-native";
import { splitCharacters } from "../domain/subjects/names";
import { usePalette } from "../hooks/usePalette";
import { Icon } from "./UI/Icon";
import { Column } from "./UI/Layout";
import { Text } from "./UI/Text";

interface ProfilePhotoProps {
  name: string;
  photoUri: string | null;
  size: number;
}

export function ProfilePhoto({ name, photoUri, size }: ProfilePhotoProps): ReactNode {
  const circle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: usePalette().raised,
  };
  const [initial] = splitCharacters(name.trim());

  if (photoUri) return <Image aria-label="Your photo" source={{ uri: photoUri }} style={circle} />;
  return (
    <Column aria-hidden align="center" justify="center" style={circle}>
      {initial ? (
        <Text variant="figure" color="primary">
          {initial.toUpperCase()}
        </Text>
      ) : (
        <Icon name="person" size={size * 0.45} color="primary" />
      )}
    </Column>
  );
}
