const { useEffect, useImperativeHandle } = require("react");

exports.CameraView = function CameraView({ ref, onCameraReady }) {
  useImperativeHandle(ref, () => ({
    takePictureAsync: async () => ({ uri: "data:image/jpeg;base64,SlBFRw==" }),
  }));
  useEffect(() => onCameraReady(), [onCameraReady]);
  return null;
};
