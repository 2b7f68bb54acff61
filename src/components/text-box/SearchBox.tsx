import { IconButton } from "../button/IconButton";

import { TextBox } from "./TextBox";

type Props = { placeholder: string; value: string; onChangeText: (text: string) => void };

export const SearchBox = ({ placeholder, value, onChangeText }: Props) => (
  <TextBox
    role="searchbox"
    aria-label="Search"
    icon="search"
    placeholder={placeholder}
    value={value}
    onChangeText={onChangeText}
    autoCapitalize="none"
    returnKeyType="search"
    trailing={
      value !== "" && (
        <IconButton icon="close" label="Clear search" onPress={() => onChangeText("")} />
      )
    }
  />
);
