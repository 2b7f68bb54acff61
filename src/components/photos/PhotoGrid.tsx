import { useNavigation } from "@react-navigation/native";
import { Pressable, View } from "react-native";

import type { PhotoFields } from "../../types/records";
import { AppText } from "../app-text/AppText";
import { Icon } from "../icon/Icon";
import { SectionHeader } from "../section-header/SectionHeader";

import { StoredImage } from "./StoredImage";

const MISSING_PHOTO = (
  <>
    <Icon name="warning" color="warning" />
    <AppText variant="badge" color="warning">
      File missing
    </AppText>
  </>
);

type Props = { photos: PhotoFields[]; onRemove?: (photo: PhotoFields) => void };

export const PhotoGrid = ({ photos, onRemove }: Props) => {
  const navigation = useNavigation();

  return (
    <View className="-m-1 flex-row flex-wrap">
      {photos.map((photo, index) => (
        <View key={photo.id} className="w-[33.3%] p-1">
          <Pressable
            role="button"
            aria-label={`Photo ${index + 1} of ${photos.length}`}
            onPress={() => navigation.navigate("PhotoViewer", { photos, initialIndex: index })}
            className="aspect-square items-center justify-center gap-1 overflow-hidden border border-outline bg-surface active:opacity-60"
          >
            <StoredImage photo={photo} contentFit="cover" fallback={MISSING_PHOTO} />
          </Pressable>
          {onRemove && (
            <Pressable
              role="button"
              aria-label={`Remove photo ${index + 1}`}
              onPress={() => onRemove(photo)}
              className="absolute right-0 top-0 h-12 w-12 items-end p-1 active:opacity-60"
            >
              <View className="border border-outline bg-background p-1">
                <Icon name="close" color="foreground" size={18} />
              </View>
            </Pressable>
          )}
        </View>
      ))}
    </View>
  );
};

export const PhotoSection = ({ title, photos }: { title: string; photos: PhotoFields[] }) =>
  photos.length > 0 && (
    <View>
      <SectionHeader title={title} />
      <PhotoGrid photos={photos} />
    </View>
  );
