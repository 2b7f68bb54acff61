import { AppText } from "../app-text/AppText";

type Props = { text: string };

export const EmptyListMessage = ({ text }: Props) => (
  <AppText color="muted" className="px-4 py-6 text-center">
    {text}
  </AppText>
);
