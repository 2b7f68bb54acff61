import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText, IconButton, Panel } from "../../components";
import type { ImportFile } from "../../services/import/import-service";
import { formatQuantity } from "../../utils/format-number";

type Props = { file: ImportFile; onClose: () => void; children?: ReactNode };

export const FilePanel = ({ file, onClose, children }: Props) => (
  <Panel className="gap-3">
    <View className="flex-row items-start">
      <View className="flex-1">
        <AppText role="heading" variant="name" numberOfLines={2}>
          {file.name}
        </AppText>
        <AppText variant="meta" color="muted">
          {formatQuantity(file.rows.length, "row")}
        </AppText>
      </View>
      <IconButton
        icon="close"
        label="Choose another file"
        onPress={onClose}
        className="-mr-3 -mt-3"
      />
    </View>
    {children}
  </Panel>
);
