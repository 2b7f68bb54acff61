import { ScrollView } from "react-native";

import { Chip } from "./Chip";

type Props = { suggestions: string[]; onSelect: (suggestion: string) => void };

export const SuggestionChips = ({ suggestions, onSelect }: Props) =>
  suggestions.length > 0 && (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-2 pt-0.5"
    >
      {suggestions.map((suggestion) => (
        <Chip key={suggestion} label={suggestion} onPress={() => onSelect(suggestion)} />
      ))}
    </ScrollView>
  );
