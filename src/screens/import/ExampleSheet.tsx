import { View } from "react-native";

import { AppText } from "../../components";

const EXAMPLE_ROWS = [
  ["Brand", "Caliber", "Rounds"],
  ["Federal", "9mm", "1,000"],
  ["CCI", ".22 LR", "525"],
  ["Hornady", ".308", "60"],
];

/** An illustration, so screen readers skip it and its text does not scale. */
export const ExampleSheet = () => (
  <View aria-hidden className="border-l border-t border-outline bg-background">
    {EXAMPLE_ROWS.map((cells, rowIndex) => (
      <View key={rowIndex} className={`flex-row ${rowIndex === 0 ? "bg-divider" : ""}`}>
        {cells.map((cell) => (
          <View key={cell} className="flex-1 border-b border-r border-outline px-2 py-1">
            <AppText
              variant="badge"
              color={rowIndex === 0 ? "primary" : "muted"}
              allowFontScaling={false}
            >
              {cell}
            </AppText>
          </View>
        ))}
      </View>
    ))}
  </View>
);
