import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import type { FieldValues } from "react-hook-form";
import { Keyboard, View } from "react-native";

import { useCameraStore } from "../../hooks/camera-store";
import { runAction } from "../../hooks/run-action";
import { useServices } from "../../hooks/use-services";
import type { PhotoFields } from "../../types/records";
import { LIMITS } from "../../validation/limits";
import { Button } from "../button/Button";
import { requestConfirmation } from "../dialog/request-confirmation";
import { FieldFrame } from "../form/FieldFrame";
import { useSelectController } from "../form/SelectField";
import type { FieldProps } from "../form/TextField";
import { InlineMessage } from "../inline-message/InlineMessage";

import { PhotoGrid } from "./PhotoGrid";

const confirmOpeningSettings = (): Promise<boolean> =>
  requestConfirmation({
    title: "Camera access is off",
    message:
      "RangeTally needs the camera to take photos for your log. They stay on this phone. You can also save without a photo.",
    cancelLabel: "Not now",
    confirmLabel: "Open Settings",
  });

export const PhotosField = <Values extends FieldValues, Input>({
  form,
  name,
  ...frameProps
}: FieldProps<Values, Input>) => {
  const navigation = useNavigation();
  const services = useServices();
  const { cameraPermission, systemSettings } = services.adapters;
  const { frameRef, value, onChange, error } = useSelectController(form, name);
  const photos: PhotoFields[] = value;
  const draftPhotosRef = useRef<PhotoFields[]>([]);

  useEffect(() => {
    const draftPhotos = draftPhotosRef.current;
    return () => void services.photos.discardDraftPhotos(draftPhotos);
  }, [services]);

  const appendPhoto = (photo: PhotoFields) => {
    draftPhotosRef.current.push(photo);
    onChange([...form.getValues(name), photo]);
  };

  const openCamera = async () => {
    Keyboard.dismiss();
    if ((await cameraPermission.requestPermission()) === "granted") {
      useCameraStore.setState({ onPhoto: appendPhoto });
      navigation.navigate("Camera");
    } else if (await confirmOpeningSettings()) {
      await systemSettings.openSettings();
    }
  };

  return (
    <FieldFrame ref={frameRef} error={error} {...frameProps}>
      <View className="gap-2">
        {photos.length > 0 && (
          <PhotoGrid
            photos={photos}
            onRemove={({ id }) => onChange(photos.filter((photo) => photo.id !== id))}
          />
        )}
        {photos.length < LIMITS.photos ? (
          <Button
            variant="outlined"
            icon="camera"
            label="Add photo"
            onPress={() => runAction(openCamera)}
          />
        ) : (
          <InlineMessage
            tone="muted"
            text={`${LIMITS.photos} photos is the limit. Remove one to add another.`}
          />
        )}
      </View>
    </FieldFrame>
  );
};
