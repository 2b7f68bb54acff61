import { CameraView } from "expo-camera";
import { Image } from "expo-image";
import { useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button, CenteredMessage, IconButton, StackScreen } from "../../components";
import { useCameraStore } from "../../hooks/camera-store";
import { useScanlineSuppression } from "../../hooks/scanline-store";
import { useExclusiveAction } from "../../hooks/use-exclusive-action";
import { useServices } from "../../hooks/use-services";
import type { StackProps } from "../../types/navigation";

export const CameraScreen = ({ navigation }: StackProps<"Camera">) => {
  const { photos, adapters } = useServices();
  const cameraRef = useRef<CameraView>(null);
  const [cameraState, setCameraState] = useState<"starting" | "ready" | "failed">("starting");
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [captureUri, setCaptureUri] = useState<string>();
  const { isRunning, runExclusively } = useExclusiveAction();
  useScanlineSuppression();

  // The original captures still carry their metadata.
  useEffect(() => () => void adapters.files.clearTemporaryFiles(), [adapters]);

  const takePhoto = () =>
    runExclusively(async () => {
      setCaptureUri((await cameraRef.current?.takePictureAsync())?.uri);
    }, "Couldn't take the photo. Try again.");

  const keepPhoto = (uri: string) =>
    runExclusively(async () => {
      useCameraStore.getState().onPhoto(await photos.createDraftPhoto(uri));
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    }, "Couldn't store the photo. The rest of your entry is still there.");

  if (cameraState === "failed") {
    return (
      <StackScreen title="Camera">
        <CenteredMessage
          icon="camera"
          iconColor="danger"
          title="The camera didn't start"
          message="Another app may be using it. Go back and try again, or save without a photo."
        />
      </StackScreen>
    );
  }

  const actions = captureUri ? (
    <>
      <Button
        variant="outlined"
        label="Retake"
        isDisabled={isRunning}
        onPress={() => setCaptureUri(undefined)}
        className="grow"
      />
      <Button
        icon="check"
        label="Use photo"
        isDisabled={isRunning}
        onPress={() => keepPhoto(captureUri)}
        className="grow"
      />
    </>
  ) : (
    <>
      <IconButton
        icon="torch"
        label={isTorchOn ? "Turn torch off" : "Turn torch on"}
        color={isTorchOn ? "background" : "primary"}
        size={22}
        onPress={() => setIsTorchOn(!isTorchOn)}
        className={isTorchOn ? "bg-warning" : "border-2 border-outline"}
      />
      <Button
        icon="camera"
        label="Take photo"
        isDisabled={isRunning || cameraState !== "ready"}
        onPress={takePhoto}
        className="grow"
      />
    </>
  );

  return (
    <StackScreen title={captureUri ? "Review" : "Camera"} actions={actions}>
      <CameraView
        ref={cameraRef}
        facing="back"
        enableTorch={isTorchOn && !captureUri}
        onCameraReady={() => setCameraState("ready")}
        onMountError={() => setCameraState("failed")}
        style={StyleSheet.absoluteFill}
      />
      {captureUri !== undefined && (
        <View className="absolute inset-0 bg-background">
          <Image
            source={{ uri: captureUri }}
            alt="The photo you took"
            contentFit="contain"
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
    </StackScreen>
  );
};
