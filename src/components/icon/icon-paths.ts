const drawCircle = (centerX: number, centerY: number, radius: number): string =>
  `M${centerX - radius} ${centerY} a${radius} ${radius} 0 1 0 ${radius * 2} 0 ` +
  `a${radius} ${radius} 0 1 0 ${-radius * 2} 0`;

const EYE = `M2 12 C4.5 7.5 8 5.5 12 5.5 S19.5 7.5 22 12 C19.5 16.5 16 18.5 12 18.5 S4.5 16.5 2 12Z ${drawCircle(12, 12, 3)}`;

/** Outlines on a 24-unit grid. */
export const ICON_PATHS = {
  ammo: "M4.5 21 V10 Q4.5 6 7.25 3 Q10 6 10 10 V21Z M4.5 11 H10 M14 21 V10 Q14 6 16.75 3 Q19.5 6 19.5 10 V21Z M14 11 H19.5",
  back: "M15 5 L8 12 L15 19",
  camera: `M2.5 7 H7.5 L9.5 4 H14.5 L16.5 7 H21.5 V20 H2.5Z ${drawCircle(12, 13, 3.5)}`,
  check: "M4 12.5 L9.5 18 L20 6.5",
  close: "M6 6 L18 18 M18 6 L6 18",
  expand: "M6 9 L12 15 L18 9",
  eye: EYE,
  eyeOff: `${EYE} M4 20 L20 4`,
  firearm: "M3 6 H22 V11 H14 L13 14 H9.5 L8 19 H3 L5 11 H3Z",
  forward: "M9 6 L15 12 L9 18",
  home: "M3 11 L12 3 L21 11 V21 H15 V14 H9 V21 H3Z",
  info: `${drawCircle(12, 12, 9.5)} M12 11 V17 M12 7.3 V7.5`,
  lock: "M5 11 H19 V21 H5Z M8 11 V7 a4 4 0 0 1 8 0 V11",
  search: `${drawCircle(10.5, 10.5, 7)} M15.5 15.5 L21 21`,
  settings: `M10.1 5.0 10.4 2.1 13.6 2.1 13.9 5.0 15.6 5.8 17.9 3.9 20.1 6.1 18.2 8.4 19.0 10.1 21.9 10.4 21.9 13.6 19.0 13.9 18.2 15.6 20.1 17.9 17.9 20.1 15.6 18.2 13.9 19.0 13.6 21.9 10.4 21.9 10.1 19.0 8.4 18.2 6.1 20.1 3.9 17.9 5.8 15.6 5.0 13.9 2.1 13.6 2.1 10.4 5.0 10.1 5.8 8.4 3.9 6.1 6.1 3.9 8.4 5.8Z ${drawCircle(12, 12, 3)}`,
  share: "M12 15 V3 M7.5 7.5 L12 3 L16.5 7.5 M4 13 V21 H20 V13",
  sync: "M4 11 a8 8 0 0 1 14.5 -3.5 M19.5 3 V8 H14.5 M20 13 a8 8 0 0 1 -14.5 3.5 M4.5 21 V16 H9.5",
  target: `${drawCircle(12, 12, 8)} ${drawCircle(12, 12, 1)} M12 1.5 V6.5 M12 17.5 V22.5 M1.5 12 H6.5 M17.5 12 H22.5`,
  torch: "M13.5 2 L5 13.5 H11.5 L10.5 22 L19 10.5 H12.5Z",
  warning: "M12 3 L22 20.5 H2Z M12 10 V14.5 M12 17.3 V17.5",
};

export type IconName = keyof typeof ICON_PATHS;
