import SearchIcon from "lucide-react-native/icons/search";
import XIcon from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { TextField } from "./TextField";

interface SearchFieldProps {
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  return (
    <TextField
      isLabelHidden
      inputMode="search"
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      prefix={<Icon icon={SearchIcon} color="hint" />}
      suffix={
        props.value !== "" && (
          <IconButton
            variant="plain"
            icon={XIcon}
            label="Clear"
            onPress={() => props.onChangeText("")}
          />
        )
      }
      {...props}
    />
  );
}
