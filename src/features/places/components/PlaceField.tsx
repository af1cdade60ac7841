import MapPinIcon from "lucide-react-native/icons/map-pin";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Chip } from "shared/components/Chip";
import { Icon } from "shared/components/Icon";
import { Row } from "shared/components/Stack";
import { TextField, type TextFieldProps } from "shared/components/TextField";
import { useAppSelector } from "store/use-store";
import { selectKnownPlaces, suggestPlaces } from "../known-places";

/** A text field that suggests known places, so that one place keeps one spelling. */
export function PlaceField(props: TextFieldProps): ReactNode {
  const suggestions = suggestPlaces(useAppSelector(selectKnownPlaces), props.value ?? "");
  return (
    <View>
      <TextField
        autoCapitalize="words"
        autoComplete="off"
        prefix={<Icon icon={MapPinIcon} size={18} color="hint" />}
        {...props}
      />
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
        >
          <Row gap="sm">
            {suggestions.map((place) => (
              <Chip key={place} label={place} onPress={() => props.onChangeText?.(place)} />
            ))}
          </Row>
        </ScrollView>
      )}
    </View>
  );
}
