import { type Fact, FactList, PromptPanel, SectionHeader } from "../../components";

const FACTS: Fact[] = [
  {
    icon: "lock",
    title: "Only you can read it",
    detail: "Records are encrypted on this phone, with a key from your passphrase.",
  },
  {
    icon: "sync",
    title: "No account",
    detail:
      "Another phone joins with the vault code and the passphrase. Both keep working offline.",
  },
  { icon: "camera", title: "Photos are not synced", detail: "To move them, save a transfer file." },
];

export const BackupIntroduction = () => (
  <>
    <PromptPanel
      artwork="vault"
      title="Backup is off"
      message="A vault keeps an encrypted copy of your log, so losing this phone doesn't lose your records."
    />
    <SectionHeader title="How it works" className="mt-5" />
    <FactList facts={FACTS} />
  </>
);
