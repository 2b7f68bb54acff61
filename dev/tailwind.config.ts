import config from "../tailwind.config";

// NativeWind and Tailwind find their files from the working directory, which must be dev/.
export default { ...config, content: ["../src/**/*.{ts,tsx}", "./stand-ins/**/*.tsx"] };
