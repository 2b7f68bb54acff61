import { View } from "react-native";

import { AppText } from "../app-text/AppText";
import { SectionHeader } from "../section-header/SectionHeader";

type Props = { notes: string };

export const NotesSection = ({ notes }: Props) =>
  notes !== "" && (
    <View>
      <SectionHeader title="Notes" />
      <AppText selectable>{notes}</AppText>
    </View>
  );
