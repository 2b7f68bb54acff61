import { AppText } from "../app-text/AppText";

type Props = { text: string };

/** A list passes its own `style` to its empty component, which would replace an AppText's colour. */
export const EmptyListMessage = ({ text }: Props) => (
  <AppText color="muted" className="px-4 py-6 text-center">
    {text}
  </AppText>
);
